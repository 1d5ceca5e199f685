import type { FormikProps } from 'formik';
import { useTranslation } from 'react-i18next';

import type { AppointmentPeriod } from './appointmentText';
import { AvailabilityNotices } from './AvailabilityNotices';
import { AvailableSlots } from './AvailableSlots';
import { DurationField } from './DurationField';
import { type AppointmentValues, parseDuration } from './formValues';
import { ProcedureField } from './ProcedureField';
import { useAppointmentStaffOptions } from './useAppointmentStaffOptions';
import { DateField } from '../../components/DateField';
import { FieldRow } from '../../components/FieldRow';
import { bindTextField, getFieldError } from '../../components/formFields';
import { SelectField } from '../../components/SelectField';
import { TextField } from '../../components/TextField';
import { TimeField } from '../../components/TimeField';
import type { Appointment } from '../../services/api';
import { useClinicToday } from '../../store/hooks';

interface AppointmentFieldsProps {
  form: FormikProps<AppointmentValues>;
  period: AppointmentPeriod | null;
  appointment: Appointment | undefined;
  onSelectSlot(startAt: string): void;
}

export function AppointmentFields({
  form,
  period,
  appointment,
  onSelectSlot,
}: AppointmentFieldsProps) {
  const { t } = useTranslation();
  const today = useClinicToday();
  const { values } = form;
  const staffOptions = useAppointmentStaffOptions(appointment);
  const staff = staffOptions.find(option => option.value === values.staff_id);
  const durationMin = parseDuration(values.duration);
  const participants = {
    customerId: values.customer?.id,
    excludedAppointmentId: appointment?.id,
  };

  function changeProcedure(name: string, defaultDurationMin?: number) {
    form.setValues({
      ...values,
      procedure_type: name,
      duration: String(defaultDurationMin ?? values.duration),
    });
  }

  return (
    <>
      <FieldRow>
        <ProcedureField
          value={values.procedure_type}
          error={getFieldError(form, 'procedure_type')}
          onChange={changeProcedure}
        />
        <SelectField
          label={t('appointments.staff')}
          options={staffOptions}
          value={staff?.value}
          error={getFieldError(form, 'staff_id')}
          onChange={staffId => form.setFieldValue('staff_id', staffId)}
        />
      </FieldRow>
      <FieldRow>
        <DateField
          label={t('appointments.date')}
          value={values.date}
          minDate={today}
          onChange={date => form.setFieldValue('date', date)}
        />
        <TimeField
          label={t('appointments.startTime')}
          {...bindTextField(form, 'time')}
        />
      </FieldRow>
      <DurationField {...bindTextField(form, 'duration')} />
      {period && (
        <AvailabilityNotices
          request={{
            ...participants,
            staffId: staff?.value,
            startAt: period.start_at,
            durationMin: period.duration_min,
          }}
        />
      )}
      {staff && durationMin !== null && (
        <AvailableSlots
          request={{ ...participants, staffId: staff.value, durationMin }}
          staffName={staff.label}
          date={values.date}
          startAt={period?.start_at}
          onSelect={onSelectSlot}
        />
      )}
      <TextField
        label={t('appointments.memo')}
        placeholder={t('common.optional')}
        multiline
        {...bindTextField(form, 'memo')}
      />
    </>
  );
}
