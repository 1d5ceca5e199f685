import { useTranslation } from 'react-i18next';

import type { BoardDialog } from './BoardActions';
import { EventSheet } from './EventSidebar';
import { NextVisitSheet } from './NextVisitSheet';
import { RoomDialog } from './RoomDialog';
import { StaffDialog } from './StaffDialog';
import type { BoardData } from './useBoard';
import { VisitActionsDialog } from './VisitActionsDialog';
import { WalkInSheet } from './WalkInSheet';
import { DatePickerDialog } from '../../components/DatePickerDialog';
import { useClinicToday } from '../../store/hooks';
import type { IsoDate } from '../../utils/dates';
import { AppointmentEditor, CancelAppointmentDialog } from '../Appointments';
import { StartConsentSheet } from '../Consent';

interface BoardDialogHostProps {
  dialog: BoardDialog;
  board: BoardData;
  onSelectDate(date: IsoDate): void;
  onClose(): void;
}

export function BoardDialogHost({
  dialog,
  board,
  onSelectDate,
  onClose,
}: BoardDialogHostProps) {
  const { t } = useTranslation();
  const today = useClinicToday();
  switch (dialog.kind) {
    case 'date':
      return (
        <DatePickerDialog
          title={t('today.chooseDate')}
          value={board.date}
          onSelect={onSelectDate}
          onClose={onClose}
        />
      );
    case 'events':
      return <EventSheet board={board} onClose={onClose} />;
    case 'walkIn':
      return <WalkInSheet onClose={onClose} />;
    case 'newAppointment':
      return (
        <AppointmentEditor
          initialValues={{ date: board.date > today ? board.date : today }}
          onClose={onClose}
        />
      );
    case 'nextVisit':
      return <NextVisitSheet visit={dialog.visit} onClose={onClose} />;
    case 'editAppointment':
      return (
        <AppointmentEditor
          appointmentId={dialog.appointmentId}
          onClose={onClose}
        />
      );
    case 'cancelAppointment':
      return (
        <CancelAppointmentDialog
          appointmentId={dialog.appointmentId}
          onClose={onClose}
        />
      );
    case 'actions':
      return <VisitActionsDialog visit={dialog.visit} onClose={onClose} />;
    case 'room':
      return (
        <RoomDialog
          visit={dialog.visit}
          status={dialog.status}
          onClose={onClose}
        />
      );
    case 'consent':
      return (
        <StartConsentSheet
          customerId={dialog.visit.customer_id}
          procedureName={dialog.visit.procedure_type}
          onClose={onClose}
        />
      );
    case 'staff':
      return <StaffDialog visit={dialog.visit} onClose={onClose} />;
  }
}
