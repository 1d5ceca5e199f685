import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentDetailsSheet } from './AppointmentDetailsSheet';
import { AppointmentSheet } from './AppointmentSheet';
import { CancelReasonDialog } from './CancelReasonDialog';
import { type AppointmentPrefill, buildRebookingPrefill } from './formValues';
import { useIsEditable } from './useIsEditable';
import { QueryFallback } from '../../components/QueryFallback';
import { Sheet } from '../../components/Sheet';
import { type Appointment, useGetAppointmentQuery } from '../../services/api';

interface ExitHandlers {
  /** Adds "Open chart" to a stored appointment. It is called after onClose. */
  onOpenChart?(customerId: string): void;
  onClose(): void;
}

interface AppointmentEditorProps extends ExitHandlers {
  /** Undefined for a new appointment. */
  appointmentId?: string;
  initialValues?: AppointmentPrefill;
}

/** Books a new appointment or opens a stored one, which is read-only if it cannot be changed. */
export function AppointmentEditor({
  appointmentId,
  initialValues,
  onOpenChart,
  onClose,
}: AppointmentEditorProps) {
  return appointmentId === undefined ? (
    <AppointmentSheet prefill={initialValues} onClose={onClose} />
  ) : (
    <AppointmentLoader
      key={appointmentId}
      id={appointmentId}
      onOpenChart={onOpenChart}
      onClose={onClose}
    />
  );
}

function AppointmentLoader({
  id,
  onOpenChart,
  onClose,
}: ExitHandlers & { id: string }) {
  const { t } = useTranslation();
  const query = useGetAppointmentQuery({ id });
  return query.data ? (
    <StoredAppointment
      appointment={query.data}
      onOpenChart={onOpenChart}
      onClose={onClose}
    />
  ) : (
    <Sheet
      title={t('appointments.detailsTitle')}
      isScrollable={false}
      onClose={onClose}
    >
      <QueryFallback query={query} />
    </Sheet>
  );
}

function StoredAppointment({
  appointment,
  onOpenChart,
  onClose,
}: ExitHandlers & { appointment: Appointment }) {
  // A form that is open stays open when the start time passes, so that typed text is kept.
  const [wasEditable] = useState(useIsEditable(appointment));
  const [step, setStep] = useState<'open' | 'cancelling' | 'rebooking'>('open');

  if (step === 'rebooking') {
    return (
      <AppointmentSheet
        prefill={buildRebookingPrefill(appointment)}
        onClose={onClose}
      />
    );
  }
  function openChart() {
    onClose();
    onOpenChart?.(appointment.customer.id);
  }

  const sheetProps = {
    appointment,
    onClose,
    onOpenChart: onOpenChart && openChart,
    onCancelAppointment: () => setStep('cancelling'),
  };
  return (
    <>
      {wasEditable ? (
        <AppointmentSheet {...sheetProps} />
      ) : (
        <AppointmentDetailsSheet
          {...sheetProps}
          onBookAgain={() => setStep('rebooking')}
        />
      )}
      {step === 'cancelling' && (
        <CancelReasonDialog
          appointment={appointment}
          onCancelled={onClose}
          onRebook={() => setStep('rebooking')}
          onClose={() => setStep('open')}
        />
      )}
    </>
  );
}
