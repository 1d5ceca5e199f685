import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MaterialFields } from './MaterialFields';
import { formatProcedureFields } from './procedureForm';
import { useProcedureForm } from './useProcedureForm';
import { VisitField } from './VisitField';
import { DateField } from '../../../components/DateField';
import { EditorSheet } from '../../../components/EditorSheet';
import { FieldRow } from '../../../components/FieldRow';
import { bindTextField, getFieldError } from '../../../components/formFields';
import { SelectField } from '../../../components/SelectField';
import { TextField } from '../../../components/TextField';
import { TimeField } from '../../../components/TimeField';
import { useStaffOptions } from '../../../components/useStaffOptions';
import type { Customer, ProcedureRecord } from '../../../services/api';
import { useClinicToday } from '../../../store/hooks';
import { spacing } from '../../../styles';
import type { IsoDate } from '../../../utils/dates';
import { ProcedureField } from '../../Appointments';
import { SelectedCustomer } from '../../Customers';
import { AlertNotice } from '../AlertNotice';

interface ProcedureEditorProps {
  customer: Customer;
  record?: ProcedureRecord;
  onClose(): void;
}

export function ProcedureEditor({
  customer,
  record,
  onClose,
}: ProcedureEditorProps) {
  const { t } = useTranslation();
  const today = useClinicToday();
  const staffOptions = useStaffOptions();
  const { form, error, latestRecord, reloadProcedure } = useProcedureForm(
    customer.id,
    record,
    onClose,
  );
  const { values } = form;
  // The record's performer may have left the clinic.
  const performerOptions =
    latestRecord &&
    !staffOptions.some(option => option.value === latestRecord.performed_by)
      ? [
          ...staffOptions,
          {
            value: latestRecord.performed_by,
            label: latestRecord.performer_name,
          },
        ]
      : staffOptions;

  function changeDate(date: IsoDate) {
    form.setValues({
      ...values,
      date,
      visit_id: date === values.date ? values.visit_id : null,
    });
  }

  return (
    <EditorSheet
      title={t(record ? 'chart.procedures.editTitle' : 'chart.procedures.add')}
      form={form}
      actionLabel={t('chart.procedures.save')}
      formatFields={storedValues =>
        formatProcedureFields(storedValues, latestRecord?.performer_name ?? '')
      }
      error={error}
      onReload={reloadProcedure}
      onClose={onClose}
    >
      <View style={styles.customer}>
        <SelectedCustomer customer={customer} />
        <AlertNotice alerts={customer.alerts} />
      </View>
      <ProcedureField
        value={values.name}
        error={getFieldError(form, 'name')}
        onChange={name => form.setFieldValue('name', name)}
      />
      <TextField
        {...bindTextField(form, 'detail')}
        label={t('chart.procedures.detail')}
        multiline
      />
      <FieldRow>
        <DateField
          label={t('chart.procedures.date')}
          value={values.date}
          maxDate={today}
          onChange={changeDate}
        />
        <TimeField
          {...bindTextField(form, 'time')}
          label={t('chart.procedures.time')}
        />
      </FieldRow>
      <SelectField
        label={t('chart.procedures.performer')}
        options={performerOptions}
        value={values.performed_by}
        onChange={staffId => form.setFieldValue('performed_by', staffId)}
      />
      <VisitField
        customerId={customer.id}
        date={values.date}
        value={values.visit_id}
        onChange={visitId => form.setFieldValue('visit_id', visitId)}
      />
      <MaterialFields form={form} />
    </EditorSheet>
  );
}

const styles = StyleSheet.create({
  customer: { gap: spacing.sm },
});
