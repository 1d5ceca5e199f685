import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getErrorMessage, toApiError } from '../services/api';
import { colors, spacing } from '../styles';
import { StateView } from './StateView';

// A neutral state is an answer, not a failure, so it offers no retry.
const ERROR_STATES = [
  { code: 'timeout', icon: 'timer-sand', tone: 'error' },
  { code: 'offline', icon: 'cloud-off-outline', tone: 'warning' },
  { code: 'forbidden', icon: 'lock-outline', tone: 'neutral' },
  { code: 'not_found', icon: 'file-search-outline', tone: 'neutral' },
] as const;

const DEFAULT_ERROR_STATE = {
  code: 'failure',
  icon: 'alert-circle-outline',
  tone: 'error',
} as const;

interface QueryFallbackProps {
  query: { error?: unknown; refetch(): unknown };
}

/** What to show while a query has no data: a spinner, or its error with a retry button. */
export function QueryFallback({ query }: QueryFallbackProps) {
  const { t } = useTranslation();
  if (!query.error) {
    return (
      <View style={styles.loading}>
        <ActivityIndicator
          size="large"
          color={colors.primary}
          aria-label={t('common.loading')}
        />
      </View>
    );
  }
  const errorCode = toApiError(query.error).code;
  const { code, icon, tone } =
    ERROR_STATES.find(state => state.code === errorCode) ?? DEFAULT_ERROR_STATE;
  const retryAction = {
    label: t('common.tryAgain'),
    icon: 'refresh',
    onPress: query.refetch,
  } as const;
  return (
    <StateView
      icon={icon}
      tone={tone}
      title={t(`common.states.${code}`)}
      message={getErrorMessage(query.error)}
      action={tone === 'neutral' ? undefined : retryAction}
    />
  );
}

const styles = StyleSheet.create({
  loading: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
  },
});
