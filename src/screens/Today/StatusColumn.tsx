import { useTranslation } from 'react-i18next';
import {
  FlatList,
  type ListRenderItemInfo,
  StyleSheet,
  View,
} from 'react-native';

import { useBoardActions } from './BoardActions';
import { listByStatus } from './boardView';
import { DischargedCard } from './DischargedCard';
import { DropTarget } from './drag/DropTarget';
import type { BoardData } from './useBoard';
import { VisitCard } from './VisitCard';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import type { Visit, VisitStatus } from '../../services/api';
import { useIsOffline } from '../../store/hooks';
import { colors, radius, spacing } from '../../styles';

/** In list heights. The default of 21 would mount every card of a busy day. */
const RENDER_WINDOW_SIZE = 5;

interface StatusColumnProps {
  board: BoardData;
  status: VisitStatus;
}

function EmptyColumn({ board, status }: StatusColumnProps) {
  const { t } = useTranslation();
  const { openDialog } = useBoardActions();
  const isOffline = useIsOffline();
  const hiddenCount = board.allVisits.filter(
    visit => visit.status === status,
  ).length;
  return (
    <View style={styles.empty}>
      <Text variant="caption" color={colors.textSecondary} style={styles.hint}>
        {hiddenCount > 0
          ? t('today.hiddenByFilter', { count: hiddenCount })
          : t(`today.emptyColumns.${status}`)}
      </Text>
      {hiddenCount === 0 && status === 'expected' && (
        <Button
          variant="text"
          label={t('today.book')}
          disabled={isOffline}
          onPress={() => openDialog({ kind: 'newAppointment' })}
        />
      )}
      {hiddenCount === 0 && status === 'waiting' && board.isToday && (
        <Button
          variant="text"
          label={t('today.addWalkIn')}
          disabled={isOffline}
          onPress={() => openDialog({ kind: 'walkIn' })}
        />
      )}
    </View>
  );
}

export function StatusColumn({ board, status }: StatusColumnProps) {
  const { t } = useTranslation();
  const { moveToStatus } = useBoardActions();
  const refreshProps = usePullToRefresh(board.query.refetch);
  const label = t(`common.visitStatuses.${status}`);
  const CardComponent = status === 'discharged' ? DischargedCard : VisitCard;

  return (
    <DropTarget
      role="region"
      aria-label={label}
      label={label}
      onDrop={visit => moveToStatus(visit, status)}
      style={styles.column}
    >
      <FlatList
        {...refreshProps}
        data={listByStatus(board.visits, status)}
        renderItem={({ item }: ListRenderItemInfo<Visit>) => (
          <CardComponent
            visit={item}
            hasNamesake={board.namesakeIds.has(item.customer_id)}
          />
        )}
        ListEmptyComponent={<EmptyColumn board={board} status={status} />}
        windowSize={RENDER_WINDOW_SIZE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </DropTarget>
  );
}

/** Leaves room inside the list for the cards' shadows. */
export const COLUMN_PADDING = 5;

const styles = StyleSheet.create({
  column: { flex: 1 },
  content: {
    gap: spacing.sm,
    padding: COLUMN_PADDING,
    paddingBottom: spacing.lg,
  },
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 96,
    padding: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.brandLight,
    borderRadius: radius.card,
  },
  hint: { textAlign: 'center' },
});
