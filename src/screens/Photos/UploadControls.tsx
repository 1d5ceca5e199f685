import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DiscardUploadDialog } from './DiscardUploadDialog';
import { UploadBadge, useUploadStatus } from './UploadBadge';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { translateErrorCode } from '../../i18n';
import { discardUpload } from '../../services/uploads/sendUpload';
import { retryUpload } from '../../services/uploads/uploadQueue';
import {
  useAppDispatch,
  useAppSelector,
  usePermission,
  useProfile,
} from '../../store/hooks';
import { selectUpload } from '../../store/uploadsSlice';
import { colors, spacing } from '../../styles';

/** An upload's status, the reason for its last failure, and its retry and discard actions. */
export function UploadControls({
  photoId,
  onDiscarded,
}: {
  photoId: string;
  onDiscarded?(): void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { staff_id: staffId } = useProfile();
  const canDeleteAny = usePermission('delete_any_photo');
  const upload = useAppSelector(state => selectUpload(state, photoId));
  const uploadStatus = useUploadStatus(photoId);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!upload || !uploadStatus) {
    return null;
  }
  const isIdle = upload.status === 'queued' || upload.status === 'failed';
  const canDiscard = canDeleteAny || upload.details.photographer_id === staffId;

  function getDisabledReason() {
    if (!canDiscard) {
      return t('photos.uploads.discardReason');
    }
    return isIdle ? undefined : t('photos.uploads.sendingReason');
  }

  function confirmDiscard() {
    dispatch(discardUpload(photoId));
    onDiscarded?.();
  }

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.status}>
          <UploadBadge {...uploadStatus} />
        </View>
        <View style={styles.actions}>
          <Button
            variant="text"
            label={t('photos.uploads.retry')}
            disabled={!isIdle}
            onPress={() => dispatch(retryUpload(photoId))}
          />
          <Button
            variant="dangerText"
            label={t('photos.uploads.discard')}
            disabled={!isIdle}
            onPress={() => setIsConfirming(true)}
          />
        </View>
      </View>
      {upload.errorCode !== undefined && (
        <Text
          variant="caption"
          color={
            upload.status === 'failed' ? colors.error : colors.textSecondary
          }
        >
          {translateErrorCode(upload.errorCode)}
        </Text>
      )}
      {isConfirming && (
        <DiscardUploadDialog
          title={t('photos.uploads.discardTitle')}
          message={t('photos.uploads.discardMessage', {
            name: upload.customerName,
          })}
          disabledReason={getDisabledReason()}
          onConfirm={confirmDiscard}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  actions: { flexDirection: 'row' },
  status: { marginRight: 'auto', paddingVertical: spacing.xs },
});
