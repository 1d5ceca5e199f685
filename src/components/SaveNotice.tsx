import { ErrorNotice } from './ErrorNotice';
import { OfflineNotice } from './OfflineNotice';
import { useIsOffline } from '../store/hooks';

interface SaveNoticeProps {
  error: unknown;
  onRetry(): void;
  onReload(): void;
}

/** Says why a write is disabled or has failed. */
export function SaveNotice(props: SaveNoticeProps) {
  return useIsOffline() ? <OfflineNotice /> : <ErrorNotice {...props} />;
}
