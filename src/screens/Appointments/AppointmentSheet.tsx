import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentFields } from './AppointmentFields';
import { describeAppointment, formatAppointmentTimes } from './appointmentText';
import { ConflictDialog } from './ConflictDialog';
import type { AppointmentPrefill } from './formValues';
import { useAppointmentForm } from './useAppointmentForm';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { Sheet } from '../../components/Sheet';
import type { Appointment, CustomerSummary } from '../../services/api';
import { useClinicTimezone, useIsOffline } from '../../store/hooks';
import { CustomerPicker, SelectedCustomer } from '../Customers';

interface AppointmentSheetProps {
  /** Undefined for a new appointment. */
  appointment?: Appointment;
  prefill?: AppointmentPrefill;
  onCancelAppointment?(): void;
  onClose(): void;
}

/** The form that books or changes an appointment. Without a customer it starts with the search. */
export function AppointmentSheet({
  appointment,
  prefill = {},
  onCancelAppointment,
  onClose,
}: AppointmentSheetProps) {
  const { t } = useTranslation();
  const timezone = useClinicTimezone();
  const isOffline = useIsOffline();
  const [isChangingCustomer, setIsChangingCustomer] = useState(false);
  const {
    form,
    period,
    error,
    clearError,
    reloadAppointment,
    selectSlot,
    overrideConflict,
  } = useAppointmentForm({
    appointment,
    prefill,
    onSaved: onClose,
  });
  const { customer } = form.values;
  const sheetProps = {
    title: t(appointment ? 'appointments.editTitle' : 'appointments.newTitle'),
    isDirty: form.dirty,
    onClose,
  };

  function selectCustomer({
    id,
    chart_no,
    name,
    birth_date,
    phone,
  }: CustomerSummary) {
    form.setFieldValue('customer', { id, chart_no, name, birth_date, phone });
    setIsChangingCustomer(false);
  }

  function getActionLabel(): string {
    if (!period) {
      return t(appointment ? 'common.save' : 'appointments.book');
    }
    return t(
      appointment ? 'appointments.savePeriod' : 'appointments.bookPeriod',
      {
        period: formatAppointmentTimes(period, timezone),
      },
    );
  }

  if (!customer || isChangingCustomer) {
    return (
      <Sheet {...sheetProps} isScrollable={false}>
        {customer && (
          <Button
            variant="tonal"
            icon="arrow-left"
            label={t('appointments.keepCustomer', { name: customer.name })}
            onPress={() => setIsChangingCustomer(false)}
          />
        )}
        <CustomerPicker onSelect={selectCustomer} />
      </Sheet>
    );
  }

  return (
    <>
      <Sheet
        {...sheetProps}
        action={{
          label: getActionLabel(),
          onPress: form.submitForm,
          disabled: isOffline,
          loading: form.isSubmitting,
        }}
        notice={
          isOffline ? (
            <OfflineNotice />
          ) : (
            !error?.conflicts && (
              <ErrorNotice
                error={error}
                onRetry={form.submitForm}
                onReload={reloadAppointment}
              />
            )
          )
        }
      >
        <SelectedCustomer
          customer={customer}
          onChange={() => setIsChangingCustomer(true)}
        />
        <AppointmentFields
          form={form}
          period={period}
          appointment={appointment}
          onSelectSlot={selectSlot}
        />
        {onCancelAppointment && (
          <Button
            variant="dangerText"
            icon="calendar-remove-outline"
            label={t('appointments.cancel.action')}
            disabled={isOffline}
            onPress={onCancelAppointment}
          />
        )}
      </Sheet>
      {error?.conflicts && period && (
        <ConflictDialog
          summary={describeAppointment(customer.name, period, timezone)}
          conflicts={error.conflicts}
          onConfirm={overrideConflict}
          onClose={clearError}
        />
      )}
    </>
  );
}
