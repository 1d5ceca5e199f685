import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { getErrorMessage } from '../../../services/api';
import type { ConsentUpload } from '../../../store/consentUploadsSlice';
import {
  useAppDispatch,
  useClinicTimezone,
  usePermission,
} from '../../../store/hooks';
import { colors, spacing } from '../../../styles';
import { formatInstant } from '../formatting';
import {
  isUploadRejected,
  removeConsentUpload,
  uploadConsent,
} from '../uploads/consentUploads';

/** A signed document that so far exists only on this device. */
export function PendingConsentRow({ upload }: { upload: ConsentUpload }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const timezone = useClinicTimezone();
  const canVoid = usePermission('void_consent');
  const [isDiscarding, setIsDiscarding] = useState(false);
  const isRejected = isUploadRejected(upload);
  const tone = isRejected ? 'error' : 'warning';
  return (
    <ListRow
      title={upload.title}
      detail={t('consent.pending.detail', {
        time: formatInstant(upload.signedAt, timezone),
      })}
      leading={<IconCircle icon="cloud-upload-outline" tone={tone} size={40} />}
      badges={
        <Badge
          tone={tone}
          label={t(
            isRejected ? 'consent.pending.rejected' : 'consent.pending.queued',
          )}
        />
      }
    >
      {upload.error && (
        <View style={styles.failure}>
          <Text
            variant="caption"
            color={colors.textSecondary}
            style={styles.reason}
          >
            {getErrorMessage(upload.error)}
          </Text>
          {isRejected && canVoid && (
            <Button
              variant="dangerText"
              label={t('common.discard.confirm')}
              onPress={() => setIsDiscarding(true)}
            />
          )}
          <Button
            variant="tonal"
            label={t('common.tryAgain')}
            loading={upload.isUploading}
            onPress={() => dispatch(uploadConsent(upload.id))}
          />
        </View>
      )}
      {isDiscarding && (
        <ConfirmDialog
          title={t('consent.pending.discardTitle')}
          message={t('consent.pending.discardMessage')}
          confirmLabel={t('common.discard.confirm')}
          isDestructive
          onConfirm={() => dispatch(removeConsentUpload(upload.id))}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  failure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.md,
  },
  reason: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
