import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AverageWait } from './AverageWait';
import type { BoardData } from './useBoard';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EventCard } from '../../components/EventCard';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../styles';

const ITEM_WIDTH = 172;

function useEventsTitle(board: BoardData): string {
  const { t } = useTranslation();
  return t(board.isToday ? 'today.events.today' : 'today.events.otherDate');
}

function EmptyEvents({ onLeave }: { onLeave?(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Text variant="caption" color={colors.textSecondary}>
        {t('today.events.empty')}
      </Text>
      <Button
        variant="outlined"
        label={t('today.events.openSchedule')}
        onPress={() => {
          onLeave?.();
          navigation.navigate('Tabs', { screen: 'Schedule' });
        }}
      />
    </>
  );
}

/** The average wait and the events, beside a wide board. */
export function EventSidebar({ board }: { board: BoardData }) {
  const title = useEventsTitle(board);
  return (
    <View style={styles.sidebar}>
      <AverageWait board={board} hasChart />
      {board.isLoaded && (
        <ScrollView tabIndex={0} contentContainerStyle={styles.sidebarEvents}>
          <Text variant="cardTitle" role="heading">
            {title}
          </Text>
          {board.events.map(event => (
            <EventCard key={event.id} event={event} />
          ))}
          {board.events.length === 0 && <EmptyEvents />}
        </ScrollView>
      )}
    </View>
  );
}

/** The same, in a row above a board of medium width. */
export function EventRow({ board }: { board: BoardData }) {
  const title = useEventsTitle(board);
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      role="region"
      aria-label={title}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      <AverageWait
        board={board}
        hasChart={false}
        style={[styles.rowItem, !board.isLoaded && styles.grow]}
      />
      {board.events.map(event => (
        <EventCard
          key={event.id}
          event={event}
          style={[styles.rowItem, styles.grow]}
        />
      ))}
      {board.isLoaded && board.events.length === 0 && (
        <Card style={styles.emptyRow}>
          <EmptyEvents />
        </Card>
      )}
    </ScrollView>
  );
}

/** The same, in a sheet on a phone. */
export function EventSheet({
  board,
  onClose,
}: {
  board: BoardData;
  onClose(): void;
}) {
  return (
    <Sheet title={useEventsTitle(board)} onClose={onClose}>
      <AverageWait board={board} hasChart style={styles.sheetWait} />
      <View style={styles.sheetEvents}>
        {board.events.map(event => (
          <EventCard key={event.id} event={event} />
        ))}
        {board.events.length === 0 && <EmptyEvents onLeave={onClose} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: ITEM_WIDTH },
  sidebarEvents: { gap: spacing.sm, paddingVertical: spacing.lg },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { flexGrow: 1, gap: 10, paddingBottom: 10 },
  rowItem: { width: 187, justifyContent: 'center' },
  grow: { flexGrow: 1 },
  emptyRow: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  sheetWait: { backgroundColor: colors.background, boxShadow: 'none' },
  sheetEvents: { gap: spacing.sm },
});
