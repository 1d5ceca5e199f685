import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBoardActions } from './BoardActions';
import { VISIT_STATUSES } from './boardView';
import { DropTarget } from './drag/DropTarget';
import type { BoardData } from './useBoard';
import { useBoardLayout } from './useBoardLayout';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { VisitStatus } from '../../services/api';
import {
  colors,
  radius,
  spacing,
  tones,
  useLayout,
  visitStatusTones,
} from '../../styles';

/** Four labels share a phone's width, so they cannot follow the largest text sizes. */
const MAX_TAB_FONT_SCALE = 1.3;

interface StatusSummaryProps {
  board: BoardData;
  /** The one column that a phone shows; null in the rooms view. */
  selectedStatus: VisitStatus | null;
  onSelect(status: VisitStatus): void;
}

/** The four counts. Each is a drop target, and on a phone also the tab of its column. */
export function StatusSummary({
  board,
  selectedStatus,
  onSelect,
}: StatusSummaryProps) {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const { isSingleColumn } = useBoardLayout();
  const { moveToStatus } = useBoardActions();

  function renderCount(status: VisitStatus, index: number) {
    const label = t(`common.visitStatuses.${status}`);
    const count = board.isLoaded
      ? board.visits.filter(visit => visit.status === status).length
      : '–';
    const { foreground, background } = tones[visitStatusTones[status]];
    const isSelected = status === selectedStatus;
    return (
      <DropTarget
        key={status}
        label={label}
        onDrop={visit => moveToStatus(visit, status)}
        style={styles.cell}
      >
        {isSingleColumn ? (
          <Touchable
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(status)}
            style={[styles.tab, isSelected && { backgroundColor: background }]}
          >
            <Text
              variant="section"
              color={foreground}
              maxFontSizeMultiplier={MAX_TAB_FONT_SCALE}
            >
              {count}
            </Text>
            <Text
              variant="captionStrong"
              color={isSelected ? foreground : colors.text}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_TAB_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        ) : (
          <View
            accessible
            role="heading"
            style={[
              styles.heading,
              isShort && styles.shortHeading,
              index > 0 && styles.divided,
            ]}
          >
            <Text variant="title" color={foreground}>
              {count}
            </Text>
            <Text variant="button">{label}</Text>
          </View>
        )}
      </DropTarget>
    );
  }

  return (
    <Card
      role={isSingleColumn ? 'tablist' : undefined}
      style={[styles.card, isSingleColumn && styles.compactCard]}
    >
      {VISIT_STATUSES.map(renderCount)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0 },
  compactCard: { padding: spacing.xs },
  cell: { flex: 1 },
  tab: {
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    marginVertical: 15,
    paddingLeft: spacing.lg,
  },
  shortHeading: { marginVertical: spacing.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.divider },
});
