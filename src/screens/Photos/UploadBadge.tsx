import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { IconCircle } from '../../components/IconCircle';
import { useAppSelector } from '../../store/hooks';
import { selectUpload, type Upload } from '../../store/uploadsSlice';

const APPEARANCES = {
  queued: { tone: 'warning', icon: 'clock-outline' },
  uploading: { tone: 'info', icon: 'arrow-up' },
  done: { tone: 'success', icon: 'check' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
} as const;

interface UploadStatus {
  status: Upload['status'];
  percent: number;
  label: string;
}

/** Undefined for a photo that is not in the upload queue. */
export function useUploadStatus(photoId: string): UploadStatus | undefined {
  const { t } = useTranslation();
  const percent = useAppSelector(
    state => selectUpload(state, photoId)?.progressPercent ?? 0,
  );
  const status = useAppSelector(state => {
    const upload = selectUpload(state, photoId);
    // Offline, an attempt only probes the connection.
    return state.connection.isOffline && upload?.status === 'uploading'
      ? 'queued'
      : upload?.status;
  });
  return (
    status && {
      status,
      percent,
      label: t(`photos.uploads.statuses.${status}`, { percent }),
    }
  );
}

/** The status without its text, for a tile that is too narrow for it. */
export function UploadIcon({ status }: Pick<UploadStatus, 'status'>) {
  return <IconCircle {...APPEARANCES[status]} size={32} />;
}

export function UploadBadge({ status, percent, label }: UploadStatus) {
  const { t } = useTranslation();
  return (
    <Badge
      {...APPEARANCES[status]}
      label={
        status === 'uploading'
          ? t('photos.uploads.percent', { percent })
          : label
      }
    />
  );
}
