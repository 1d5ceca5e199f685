import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useChartCache } from './useChartCache';
import { Notice } from '../../../components/Notice';
import { spacing } from '../../../styles';
import { useFormatInstant } from '../useFormatInstant';

/** Hosts the chart's offline cache, so that its refetches re-render nothing but this notice. */
export function CachedChartNotice({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const formatInstant = useFormatInstant();
  const snapshotTime = useChartCache(customerId);
  return snapshotTime === undefined ? null : (
    <View style={styles.notice}>
      <Notice
        tone="neutral"
        icon="history"
        message={t('chart.savedCopy', { time: formatInstant(snapshotTime) })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: spacing.sm } });
