import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentFields } from './AppointmentFields';
import { describeAppointment, formatAppointmentTimes } from './appointmentText';
import { ConflictDialog } from './ConflictDialog';
import {
  type AppointmentPrefill,
  formatAppointmentFields,
  toCustomerSummary,
} from './formValues';
import { useAppointmentForm } from './useAppointmentForm';
import { useAppointmentStaffOptions } from './useAppointmentStaffOptions';
import { Button } from '../../components/Button';
import { ConflictNotice } from '../../components/ConflictNotice';
import { SaveNotice } from '../../components/SaveNotice';
import { Sheet } from '../../components/Sheet';
import type { Appointment, CustomerSummary } from '../../services/api';
import { useClinicTimezone, useIsOffline } from '../../store/hooks';
import { CustomerPicker, SelectedCustomer } from '../Customers';

interface AppointmentSheetProps {
  /** Undefined for a new appointment. */
  appointment?: Appointment;
  prefill?: AppointmentPrefill;
  onOpenChart?(): void;
  onCancelAppointment?(): void;
  onClose(): void;
}

/** The form that books or changes an appointment. Without a customer it starts with the search. */
export function AppointmentSheet({
  appointment,
  prefill = {},
  onOpenChart,
  onCancelAppointment,
  onClose,
}: AppointmentSheetProps) {
  const { t } = useTranslation();
  const timezone = useClinicTimezone();
  const isOffline = useIsOffline();
  const staffOptions = useAppointmentStaffOptions(appointment);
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
  // Both steps render a Sheet, so that it stays mounted and does not slide in again.
  const sheetProps = {
    title: t(appointment ? 'appointments.editTitle' : 'appointments.newTitle'),
    isDirty: form.dirty,
    onClose,
  };

  function selectCustomer(selected: CustomerSummary) {
    form.setFieldValue('customer', toCustomerSummary(selected));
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
          <>
            <ConflictNotice
              form={form}
              formatFields={values =>
                formatAppointmentFields(values, staffOptions)
              }
            />
            <SaveNotice
              error={error?.conflicts ? undefined : error}
              onRetry={form.submitForm}
              onReload={reloadAppointment}
            />
          </>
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
        {/* Opening the chart closes the form, which would discard its changes. */}
        {onOpenChart && !form.dirty && (
          <Button
            variant="outlined"
            icon="clipboard-account-outline"
            label={t('appointments.openChart')}
            onPress={onOpenChart}
          />
        )}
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
