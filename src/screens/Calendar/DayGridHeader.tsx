import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import type { DayGridModel, GridColumn } from './dayGridModel';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { useClinicTimezone } from '../../store/hooks';
import { colors, eventKindTones, spacing, useLayout } from '../../styles';
import { formatEventPeriod } from '../../utils/formatEventPeriod';

interface DayGridHeaderProps {
  model: DayGridModel;
  axisWidth: number;
  /** The horizontal scroll offset of the columns. */
  scrollX: Animated.Value;
  getColumnWidth(column: GridColumn): number;
}

/** The staff names, and every band's event, whose label in the grid may be covered or out of view. */
export function DayGridHeader({
  model: { bands, columns },
  axisWidth,
  scrollX,
  getColumnWidth,
}: DayGridHeaderProps) {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const timezone = useClinicTimezone();
  return (
    <View style={styles.header}>
      {bands.length > 0 && !isShort && (
        <View style={styles.events}>
          {bands.map(({ event }) => (
            <Badge
              key={event.id}
              tone={eventKindTones[event.kind]}
              label={`${formatEventPeriod(event, timezone)} · ${
                event.kind === 'director_absence'
                  ? t('common.eventKinds.director_absence')
                  : event.title
              }`}
            />
          ))}
        </View>
      )}
      <View style={[styles.clip, { marginLeft: axisWidth }]}>
        <Animated.View
          style={[
            styles.row,
            { transform: [{ translateX: Animated.multiply(scrollX, -1) }] },
          ]}
        >
          {columns.map(column => (
            <View
              key={column.staffId}
              style={[styles.staff, { width: getColumnWidth(column) }]}
            >
              <Avatar name={column.staffName} size={34} />
              <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
                {column.staffName}
              </Text>
            </View>
          ))}
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  events: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
  },
  clip: { overflow: 'hidden' },
  row: { flexDirection: 'row' },
  staff: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  name: { flex: 1 },
});
