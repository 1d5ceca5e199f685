import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { BoardData } from './useBoard';
import { formatMinutes } from './waitTimes';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { colors, radius, spacing } from '../../styles';

const CHART_HEIGHT = 30;
const MIN_BAR_HEIGHT = 4;

function HourlyChart({ averages }: { averages: number[] }) {
  const { t } = useTranslation();
  const maximum = Math.max(...averages, 1);
  return (
    <View
      accessible
      role="img"
      aria-label={`${t('today.averageWait.chart')}: ${averages.map(formatMinutes).join(', ')}`}
      style={styles.chart}
    >
      {averages.map((average, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index === averages.length - 1 && styles.latestBar,
            {
              height: Math.max(
                MIN_BAR_HEIGHT,
                (CHART_HEIGHT * average) / maximum,
              ),
            },
          ]}
        />
      ))}
    </View>
  );
}

interface AverageWaitProps {
  board: BoardData;
  hasChart: boolean;
  style?: StyleProp<ViewStyle>;
}

export function AverageWait({ board, hasChart, style }: AverageWaitProps) {
  const { t } = useTranslation();
  const summary = board.waitSummary;
  return (
    <Card style={[styles.card, style]}>
      <Text variant="caption" color={colors.textSecondary}>
        {t(
          board.isToday
            ? 'today.averageWait.today'
            : 'today.averageWait.otherDate',
        )}
      </Text>
      {summary ? (
        <Text variant="title">
          {summary.averageMinutes}{' '}
          <Text variant="captionStrong" color={colors.textSecondary}>
            {t('today.averageWait.unit')}
          </Text>
        </Text>
      ) : (
        <Text variant="bodyStrong">
          {board.isLoaded ? t('today.averageWait.none') : '–'}
        </Text>
      )}
      {summary && hasChart && <HourlyChart averages={summary.hourlyAverages} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  chart: {
    height: CHART_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
    marginTop: spacing.sm,
  },
  bar: {
    flex: 1,
    borderRadius: radius.badge,
    backgroundColor: colors.brandLight,
  },
  latestBar: { backgroundColor: colors.brand },
});
