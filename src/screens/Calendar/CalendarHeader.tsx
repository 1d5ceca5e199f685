import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CalendarView } from './types';
import { Button } from '../../components/Button';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StaffFilter } from '../../components/StaffFilter';
import { useHasLargeText } from '../../components/useHasLargeText';
import { useIsOffline } from '../../store/hooks';
import { spacing, useLayout } from '../../styles';
import { formatIsoDate, type IsoDate } from '../../utils/dates';

const VIEWS: CalendarView[] = ['month', 'day'];

interface CalendarHeaderProps {
  date: IsoDate;
  view: CalendarView;
  staffId: string | null;
  /** Moves by months or days, according to the view. */
  onStep(offset: number): void;
  onShowToday(): void;
  onChangeView(view: CalendarView): void;
  onChangeStaff(staffId: string | null): void;
  onCreate(): void;
}

export function CalendarHeader({
  date,
  view,
  staffId,
  onStep,
  onShowToday,
  onChangeView,
  onChangeStaff,
  onCreate,
}: CalendarHeaderProps) {
  const { t } = useTranslation();
  const { isCompact, isWide } = useLayout();
  const hasLargeText = useHasLargeText();
  const hasIconButtons = hasLargeText || !isWide;
  const isOffline = useIsOffline();
  const isMonth = view === 'month';
  const title = formatIsoDate(date, isMonth ? 'month' : 'short');
  const stepButtons = (
    <>
      <Button
        variant="outlined"
        icon="chevron-left"
        iconOnly
        label={t(isMonth ? 'common.previousMonth' : 'calendar.previousDay')}
        onPress={() => onStep(-1)}
      />
      <Button
        variant="outlined"
        icon="chevron-right"
        iconOnly
        label={t(isMonth ? 'common.nextMonth' : 'calendar.nextDay')}
        onPress={() => onStep(1)}
      />
    </>
  );
  const todayButton = (
    <Button
      variant="outlined"
      label={t('common.today')}
      onPress={onShowToday}
      style={isCompact && hasLargeText && styles.grow}
    />
  );
  const viewControl = (
    <SegmentedControl
      options={VIEWS.map(value => ({
        value,
        label: t(`calendar.views.${value}`),
      }))}
      value={view}
      onChange={onChangeView}
    />
  );
  const actionButtons = (
    <>
      <StaffFilter
        staffId={staffId}
        onChange={onChangeStaff}
        variant={staffId === null ? 'outlined' : 'tonal'}
        iconOnly={hasIconButtons}
      />
      <Button
        icon="plus"
        iconOnly={hasIconButtons}
        label={t('calendar.newAppointment')}
        disabled={isOffline}
        onPress={onCreate}
      />
    </>
  );

  if (isCompact) {
    return (
      <>
        <ScreenHeader title={title}>{stepButtons}</ScreenHeader>
        <View style={styles.toolbar}>
          <View style={hasLargeText ? styles.fullRow : styles.grow}>
            {viewControl}
          </View>
          {todayButton}
          {actionButtons}
        </View>
      </>
    );
  }
  // The step buttons are not beside the title, whose changing width would move them between taps.
  return (
    <ScreenHeader title={title}>
      {stepButtons}
      {todayButton}
      {viewControl}
      {actionButtons}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: -spacing.xs,
    marginBottom: spacing.md,
  },
  grow: { flexGrow: 1 },
  fullRow: { width: '100%' },
});
