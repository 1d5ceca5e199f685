import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '../styles';
import { StateView } from './StateView';

/** Replaces the app after a rendering or start-up error. */
export function RecoveryView({
  resetErrorBoundary,
}: {
  resetErrorBoundary(): void;
}) {
  const { t } = useTranslation();
  return (
    <View style={styles.page}>
      <StateView
        icon="alert-circle-outline"
        tone="error"
        title={t('common.recovery.title')}
        message={t('common.recovery.message')}
        action={{
          label: t('common.tryAgain'),
          icon: 'refresh',
          onPress: resetErrorBoundary,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.background },
});
