import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentSheet } from './AppointmentSheet';
import { CancelReasonDialog } from './CancelReasonDialog';
import { buildRebookingPrefill } from './formValues';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { QueryFallback } from '../../components/QueryFallback';
import { useGetAppointmentQuery } from '../../services/api';

interface CancelAppointmentDialogProps {
  appointmentId: string;
  onClose(): void;
}

/** Cancels an appointment and, if the user chooses to rebook, continues with the editor. */
export function CancelAppointmentDialog({
  appointmentId,
  onClose,
}: CancelAppointmentDialogProps) {
  const { t } = useTranslation();
  const query = useGetAppointmentQuery({ id: appointmentId });
  const [isRebooking, setIsRebooking] = useState(false);
  const appointment = query.currentData;

  if (!appointment) {
    return (
      <Dialog
        title={t('appointments.cancel.title')}
        actions={
          <Button
            variant="outlined"
            label={t('common.close')}
            onPress={onClose}
          />
        }
        onClose={onClose}
      >
        <QueryFallback query={query} />
      </Dialog>
    );
  }
  return isRebooking ? (
    <AppointmentSheet
      prefill={buildRebookingPrefill(appointment)}
      onClose={onClose}
    />
  ) : (
    <CancelReasonDialog
      appointment={appointment}
      onCancelled={onClose}
      onRebook={() => setIsRebooking(true)}
      onClose={onClose}
    />
  );
}
