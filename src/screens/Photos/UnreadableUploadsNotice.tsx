import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DiscardUploadDialog } from './DiscardUploadDialog';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { discardUpload } from '../../services/uploads/sendUpload';
import { retryUnreadableUploads } from '../../services/uploads/uploadQueue';
import { useAppDispatch, usePermission } from '../../store/hooks';
import { spacing } from '../../styles';

/** Reports the queued photos whose manifest is unreadable, so their customer and photographer are unknown. */
export function UnreadableUploadsNotice({ photoIds }: { photoIds: string[] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const canDiscard = usePermission('delete_any_photo');
  const [isConfirming, setIsConfirming] = useState(false);
  const count = photoIds.length;

  return (
    <View>
      <Notice message={t('photos.unreadable.message', { count })} />
      <View style={styles.actions}>
        <Button
          variant="text"
          label={t('photos.uploads.retry')}
          onPress={() => dispatch(retryUnreadableUploads())}
        />
        <Button
          variant="dangerText"
          label={t('photos.uploads.discard')}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {isConfirming && (
        <DiscardUploadDialog
          title={t('photos.unreadable.discardTitle', { count })}
          message={t('photos.unreadable.discardMessage')}
          disabledReason={
            canDiscard ? undefined : t('photos.unreadable.discardReason')
          }
          onConfirm={() => photoIds.forEach(id => dispatch(discardUpload(id)))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingVertical: spacing.xs,
  },
});
