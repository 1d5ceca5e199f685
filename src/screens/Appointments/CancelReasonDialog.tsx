import { useFormik } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { describeAppointment } from './appointmentText';
import { useIsEditable } from './useIsEditable';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { bindTextField } from '../../components/formFields';
import { Pill, PillRow } from '../../components/Pill';
import { SaveNotice } from '../../components/SaveNotice';
import { TextField } from '../../components/TextField';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import {
  type Appointment,
  schemas,
  useCancelAppointmentMutation,
  useLazyGetAppointmentQuery,
} from '../../services/api';
import { useSaveRecord } from '../../services/api/useSaveRecord';
import {
  useAppDispatch,
  useClinicTimezone,
  useIsOffline,
} from '../../store/hooks';
import { showToast } from '../../store/toastSlice';
import { validateWithSchema } from '../../utils/validation';

const COMMON_REASONS = ['customer', 'unwell', 'clinic'] as const;
const MIN_REASON_LENGTH = 2;

interface CancelReasonDialogProps {
  appointment: Appointment;
  onCancelled(): void;
  /** Replaces onCancelled when the user chooses to rebook. */
  onRebook(): void;
  onClose(): void;
}

export function CancelReasonDialog({
  appointment,
  onCancelled,
  onRebook,
  onClose,
}: CancelReasonDialogProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const timezone = useClinicTimezone();
  const isOffline = useIsOffline();
  const hasStarted =
    !useIsEditable(appointment) && appointment.status === 'booked';
  const [cancelAppointment] = useCancelAppointmentMutation();
  const [fetchAppointment] = useLazyGetAppointmentQuery();
  const shouldRebook = useRef(false);

  const { saveRecord, reloadRecord, error } = useSaveRecord({
    record: appointment,
    toFormValues: record => ({
      reason: record.status === 'cancelled' ? record.cancel_reason : '',
    }),
    updateRecord: (id, updatedAt, body) =>
      cancelAppointment({
        id,
        'If-Unmodified-Since': updatedAt,
        body,
      }).unwrap(),
    fetchRecord: id => fetchAppointment({ id }).unwrap(),
  });

  const form = useFormik({
    initialValues: { reason: '' },
    validate: values =>
      [...values.reason.trim()].length < MIN_REASON_LENGTH
        ? { reason: t('appointments.validation.reason') }
        : validateWithSchema(schemas.CancelAppointmentBody, values),
    async onSubmit(values) {
      if (!(await saveRecord(values))) {
        return;
      }
      dispatch(
        showToast({
          message: t('appointments.cancel.done', {
            name: appointment.customer.name,
          }),
        }),
      );
      if (shouldRebook.current) {
        onRebook();
      } else {
        onCancelled();
      }
    },
  });

  const { requestClose, discardDialog } = useDiscardGuard(form.dirty, onClose);

  function submitCancellation(isRebooking: boolean) {
    shouldRebook.current = isRebooking;
    form.submitForm();
  }

  return (
    <>
      <Dialog
        icon="calendar-remove-outline"
        tone="error"
        title={t('appointments.cancel.title')}
        message={describeAppointment(
          appointment.customer.name,
          appointment,
          timezone,
        )}
        onClose={requestClose}
        actions={
          <>
            <Button
              variant="outlined"
              label={t('appointments.cancel.keep')}
              onPress={onClose}
            />
            <Button
              variant="danger"
              label={t('appointments.cancel.action')}
              disabled={isOffline}
              loading={form.isSubmitting}
              onPress={() => submitCancellation(false)}
            />
          </>
        }
      >
        <TextField
          label={t('appointments.cancel.reason')}
          {...bindTextField(form, 'reason')}
        />
        <PillRow>
          {COMMON_REASONS.map(key => {
            const reason = t(`appointments.cancel.reasons.${key}`);
            return (
              <Pill
                key={key}
                label={reason}
                selected={form.values.reason === reason}
                onPress={() => form.setFieldValue('reason', reason)}
              />
            );
          })}
        </PillRow>
        {hasStarted && (
          <Button
            variant="tonal"
            icon="calendar-refresh-outline"
            label={t('appointments.cancel.rebook')}
            disabled={isOffline || form.isSubmitting}
            onPress={() => submitCancellation(true)}
          />
        )}
        <SaveNotice
          error={error}
          onRetry={form.submitForm}
          onReload={() => reloadRecord(form)}
        />
      </Dialog>
      {discardDialog}
    </>
  );
}
