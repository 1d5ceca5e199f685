import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';
import { useIsOffline } from '../store/hooks';

/** Explains, while offline, why the action beside it is disabled. */
export function OfflineNotice() {
  const { t } = useTranslation();
  return useIsOffline() ? (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      message={t('common.offlineReason')}
    />
  ) : null;
}
