import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RegistrationForm } from './RegistrationForm';
import { WelcomePage } from './WelcomePage';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Text } from '../../components/Text';
import {
  api,
  toApiError,
  useGetDeviceRegistrationQuery,
} from '../../services/api';
import { useAppServices } from '../../services/AppServices';
import { useAppDispatch } from '../../store/hooks';
import { deviceApproved, eraseRevokedDevice } from '../../store/sessionSlice';
import { colors, spacing } from '../../styles';

const POLL_INTERVAL_MS = 5_000;

const STATUS_TONES = {
  unregistered: 'neutral',
  pending: 'warning',
  rejected: 'error',
  revoked: 'error',
} as const;

export function DeviceGateScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { code } = useAppServices().identity;
  const query = useGetDeviceRegistrationQuery(
    { code },
    { pollingInterval: POLL_INTERVAL_MS },
  );
  const isUnregistered = toApiError(query.error).code === 'not_found';
  const status = isUnregistered ? 'unregistered' : query.data?.status;

  const approvedClinicName =
    status === 'approved' && query.isSuccess ? query.data.clinic_name : null;
  useEffect(() => {
    if (approvedClinicName !== null) {
      dispatch(deviceApproved(approvedClinicName));
    }
  }, [dispatch, approvedClinicName]);

  useEffect(() => {
    if (status === 'revoked') {
      dispatch(eraseRevokedDevice());
    }
  }, [dispatch, status]);

  // A cached approval would reopen the app if the device returns here after a revocation.
  useEffect(
    () => () => {
      dispatch(api.util.resetApiState());
    },
    [dispatch],
  );

  const shownStatus = status === 'approved' ? undefined : status;
  const textKey = `access.gate.${shownStatus ?? 'checking'}` as const;
  return (
    <WelcomePage
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
    >
      <Card style={styles.codeCard}>
        <Text variant="caption" color={colors.textSecondary}>
          {t('access.gate.deviceCode')}
        </Text>
        <Text
          variant="display"
          color={colors.primaryDark}
          selectable
          allowFontScaling={false}
          adjustsFontSizeToFit
          numberOfLines={1}
          style={styles.code}
        >
          {code}
        </Text>
        <Badge
          label={t(`${textKey}.status`)}
          tone={STATUS_TONES[shownStatus ?? 'unregistered']}
        />
      </Card>
      {!isUnregistered && (
        <ErrorNotice error={query.error} onRetry={query.refetch} />
      )}
      {shownStatus !== undefined && shownStatus !== 'pending' && (
        <RegistrationForm />
      )}
    </WelcomePage>
  );
}

const styles = StyleSheet.create({
  codeCard: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xxl,
  },
  code: { letterSpacing: 2 },
});
