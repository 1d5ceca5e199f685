import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { CalendarHeader } from './CalendarHeader';
import { DayView } from './DayView';
import { MonthView } from './MonthView';
import type { CalendarView, EditorActions, Slot } from './types';
import { Screen } from '../../components/Screen';
import { useClinicToday } from '../../store/hooks';
import { addDaysToDate, type IsoDate } from '../../utils/dates';
import { getMonthStart, isInMonth } from '../../utils/monthGrid';
import { AppointmentEditor } from '../Appointments';

interface EditorTarget {
  appointmentId?: string;
  initialValues?: Slot;
}

export function ClinicCalendarScreen() {
  const navigation = useNavigation();
  const today = useClinicToday();
  const [view, setView] = useState<CalendarView>('month');
  // Null follows the clinic's date across midnight.
  const [chosenDate, setChosenDate] = useState<IsoDate | null>(null);
  const [staffId, setStaffId] = useState<string | null>(null);
  const [editorTarget, setEditorTarget] = useState<EditorTarget | null>(null);
  const date = chosenDate ?? today;

  const actions = useMemo<EditorActions>(
    () => ({
      openAppointment: appointmentId => setEditorTarget({ appointmentId }),
      bookSlot: initialValues => setEditorTarget({ initialValues }),
    }),
    [],
  );

  const selectDate = useCallback(
    (nextDate: IsoDate) => setChosenDate(nextDate === today ? null : nextDate),
    [today],
  );

  function stepMonth(monthOffset: number) {
    const monthStart = getMonthStart(date, monthOffset);
    selectDate(isInMonth(today, monthStart) ? today : monthStart);
  }

  function stepDay(dayOffset: number) {
    selectDate(addDaysToDate(date, dayOffset));
  }

  return (
    <Screen>
      <CalendarHeader
        date={date}
        view={view}
        staffId={staffId}
        onStep={view === 'month' ? stepMonth : stepDay}
        onShowToday={() => selectDate(today)}
        onChangeView={setView}
        onChangeStaff={setStaffId}
        onCreate={() =>
          actions.bookSlot({ date: date < today ? today : date, staffId })
        }
      />
      {view === 'month' ? (
        <MonthView
          date={date}
          staffId={staffId}
          actions={actions}
          onSelectDate={selectDate}
          onSwipe={stepMonth}
        />
      ) : (
        <DayView date={date} staffId={staffId} actions={actions} />
      )}
      {editorTarget && (
        <AppointmentEditor
          {...editorTarget}
          onOpenChart={customerId =>
            navigation.navigate('Chart', { customerId })
          }
          onClose={() => setEditorTarget(null)}
        />
      )}
    </Screen>
  );
}
