import { type ReactNode, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppointmentsTab } from './AppointmentsTab';
import { type ChartAction, ChartActionOverlay } from './ChartActionOverlay';
import { ChartHeader } from './ChartHeader';
import { scrollStyles } from './ChartList';
import { type ChartTab, ChartTabStrip } from './ChartTabStrip';
import { InfoTab } from './InfoTab';
import { queueChartOpening } from './offline/chartOpenings';
import { ProceduresTab } from './procedures/ProceduresTab';
import { Card } from '../../components/Card';
import { DocumentsTab } from '../Consent';
import { NotesTab } from './notes/NotesTab';
import { SummaryCard } from './SummaryCard';
import type { Customer } from '../../services/api';
import { useAppDispatch, useProfile } from '../../store/hooks';
import { recordChartOpened } from '../../store/recentCustomersSlice';
import { spacing, useLayout, useScaledWidth } from '../../styles';
import { LatestPhotos, PhotosTab } from '../Photos';

const SIDEBAR_WIDTH = 308;

interface ChartContentProps {
  customer: Customer;
  selectedTab: ChartTab;
  onSelectTab(tab: ChartTab): void;
  onRefresh(): PromiseLike<unknown>;
}

/** A loaded chart. Mounting it is the opening that the audit log records. */
export function ChartContent({
  customer,
  selectedTab,
  onSelectTab,
  onRefresh,
}: ChartContentProps) {
  const dispatch = useAppDispatch();
  const { staff_id: staffId } = useProfile();
  const { isCompact, isShort, isWide } = useLayout();
  const sidebarWidth = useScaledWidth(SIDEBAR_WIDTH);
  const [action, setAction] = useState<ChartAction>();

  useEffect(() => {
    dispatch(queueChartOpening(staffId, customer.id));
  }, [dispatch, staffId, customer.id]);

  useEffect(() => {
    dispatch(recordChartOpened(customer));
  }, [dispatch, customer]);

  const isMedium = !isCompact && !isWide;
  const sidebarCards = (
    <View style={[styles.cards, isMedium && styles.cardRow]}>
      <View style={isMedium && styles.fill}>
        <SummaryCard customerId={customer.id} />
      </View>
      <View style={isMedium && styles.fill}>
        <LatestPhotos
          customerId={customer.id}
          onViewPhoto={photoId => setAction({ type: 'viewPhoto', photoId })}
          onAddPhotos={() => setAction({ type: 'addPhotos' })}
          onSeeAll={() => onSelectTab('photos')}
        />
      </View>
    </View>
  );
  const contentByTab: Record<ChartTab, ReactNode> = {
    info: (
      <InfoTab customer={customer} onRefresh={onRefresh}>
        {!isWide && sidebarCards}
      </InfoTab>
    ),
    notes: <NotesTab customerId={customer.id} />,
    procedures: <ProceduresTab customer={customer} />,
    appointments: (
      <AppointmentsTab
        customerId={customer.id}
        onBook={() => setAction({ type: 'book' })}
      />
    ),
    documents: <DocumentsTab customerId={customer.id} />,
    photos: <PhotosTab customer={customer} />,
  };

  return (
    <>
      <Card
        style={[styles.header, (isCompact || isShort) && styles.compactHeader]}
      >
        <ChartHeader customer={customer} onAction={setAction} />
        <ChartTabStrip selectedTab={selectedTab} onSelect={onSelectTab} />
      </Card>
      <View style={styles.body}>
        <View style={styles.fill}>{contentByTab[selectedTab]}</View>
        {isWide && selectedTab !== 'photos' && (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={[scrollStyles.view, styles.sidebar, { width: sidebarWidth }]}
            contentContainerStyle={scrollStyles.content}
          >
            {sidebarCards}
          </ScrollView>
        )}
      </View>
      {action && (
        <ChartActionOverlay
          customer={customer}
          action={action}
          onClose={() => setAction(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xl, marginBottom: spacing.md, padding: 0 },
  compactHeader: { marginTop: spacing.sm },
  body: { flex: 1, flexDirection: 'row', gap: spacing.lg },
  fill: { flex: 1 },
  cards: { gap: spacing.md },
  cardRow: { flexDirection: 'row' },
  sidebar: { flexGrow: 0 },
});
