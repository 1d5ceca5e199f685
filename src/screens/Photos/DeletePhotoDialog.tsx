import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { type Photo, useDeletePhotoMutation } from '../../services/api';
import { useAppDispatch, useIsOffline } from '../../store/hooks';
import { showToast } from '../../store/toastSlice';
import { uploadRemoved } from '../../store/uploadsSlice';

interface DeletePhotoDialogProps {
  photo: Photo;
  onDeleted(): void;
  onClose(): void;
}

export function DeletePhotoDialog({
  photo,
  onDeleted,
  onClose,
}: DeletePhotoDialogProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const [deletePhoto, { error, isLoading }] = useDeletePhotoMutation();

  async function confirmDeletion() {
    const result = await deletePhoto({ id: photo.id });
    if (!result.error) {
      dispatch(uploadRemoved(photo.id));
      dispatch(showToast({ message: t('photos.viewer.deleted') }));
      onDeleted();
    }
  }

  return (
    <ConfirmDialog
      isDestructive
      icon="trash-can-outline"
      title={t('photos.viewer.deleteTitle')}
      message={t('photos.viewer.deleteMessage')}
      confirmLabel={t('common.delete')}
      disabled={isOffline || !photo.can_delete}
      loading={isLoading}
      onConfirm={confirmDeletion}
      onClose={onClose}
    >
      {!photo.can_delete && (
        <Notice
          tone="neutral"
          icon="lock-outline"
          message={t('photos.viewer.deleteReason')}
        />
      )}
      <OfflineNotice />
      <ErrorNotice error={error} />
    </ConfirmDialog>
  );
}
