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

interface AppointmentEditorProps {
  /** Undefined for a new appointment. */
  appointmentId?: string;
  initialValues?: AppointmentPrefill;
  onClose(): void;
}

/** Books a new appointment or opens a stored one, which is read-only if it cannot be changed. */
export function AppointmentEditor({
  appointmentId,
  initialValues,
  onClose,
}: AppointmentEditorProps) {
  return appointmentId === undefined ? (
    <AppointmentSheet prefill={initialValues} onClose={onClose} />
  ) : (
    <AppointmentLoader
      key={appointmentId}
      id={appointmentId}
      onClose={onClose}
    />
  );
}

function AppointmentLoader({ id, onClose }: { id: string; onClose(): void }) {
  const { t } = useTranslation();
  const query = useGetAppointmentQuery({ id });
  return query.data ? (
    <StoredAppointment appointment={query.data} onClose={onClose} />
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
  onClose,
}: {
  appointment: Appointment;
  onClose(): void;
}) {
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
  const sheetProps = {
    appointment,
    onClose,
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
