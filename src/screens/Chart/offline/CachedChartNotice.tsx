import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useChartCache } from './useChartCache';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { colors, spacing } from '../../../styles';
import { useFormatInstant } from '../useFormatInstant';

/** Hosts the chart's offline cache, so that its refetches re-render nothing but this notice. */
export function CachedChartNotice({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const formatInstant = useFormatInstant();
  const snapshotTime = useChartCache(customerId);
  return snapshotTime === undefined ? null : (
    <View role="alert" style={styles.notice}>
      <Icon name="history" size={16} />
      <Text
        variant="captionStrong"
        color={colors.textSecondary}
        maxFontSizeMultiplier={1.3}
      >
        {t('chart.savedCopy', { time: formatInstant(snapshotTime) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: spacing.sm,
  },
});
