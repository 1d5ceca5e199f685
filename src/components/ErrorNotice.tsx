import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';
import { getErrorMessage, toApiError } from '../services/api';

const RETRYABLE_CODES = [
  'timeout',
  'offline',
  'busy',
  'unexpected',
  'internal',
];

interface ErrorNoticeProps {
  /** A mutation's error. Nothing is rendered without one. */
  error: unknown;
  onRetry?(): void;
  /** Offered when the record was updated elsewhere. */
  onReload?(): void;
}

export function ErrorNotice({ error, onRetry, onReload }: ErrorNoticeProps) {
  const { t } = useTranslation();
  if (!error) {
    return null;
  }
  const { code } = toApiError(error);
  const reloadAction =
    code === 'stale' && onReload
      ? { label: t('common.reload'), onPress: onReload }
      : undefined;
  const retryAction =
    RETRYABLE_CODES.includes(code) && onRetry
      ? { label: t('common.tryAgain'), onPress: onRetry }
      : undefined;
  return (
    <Notice
      message={getErrorMessage(error)}
      action={reloadAction ?? retryAction}
    />
  );
}
