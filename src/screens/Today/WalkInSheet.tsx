import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBoardActions } from './BoardActions';
import { ExistingVisitNotice } from './ExistingVisitNotice';
import { useRoomOptions, useVisitStaffOptions } from './useAssignmentOptions';
import { announceStep } from './visitCommands';
import { getFieldError } from '../../components/formFields';
import { SaveNotice } from '../../components/SaveNotice';
import { SelectField } from '../../components/SelectField';
import { Sheet } from '../../components/Sheet';
import {
  type CustomerSummary,
  type NewWalkIn,
  schemas,
  useCreateWalkInMutation,
  useLazyGetVisitQuery,
  useUpdateVisitMutation,
  type Visit,
} from '../../services/api';
import { useSaveRecord } from '../../services/api/useSaveRecord';
import { visitCreated } from '../../store/boardSlice';
import { useAppDispatch, useIsOffline } from '../../store/hooks';
import { validateWithSchema } from '../../utils/validation';
import { ProcedureField } from '../Appointments';
import { CustomerPicker, SelectedCustomer } from '../Customers';

type WalkInValues = Omit<NewWalkIn, 'id' | 'customer_id'>;

const INITIAL_VALUES: WalkInValues = {
  procedure_type: '',
  staff_id: null,
  room_id: null,
};
const formSchema = schemas.CreateWalkInBody.omit({
  id: true,
  customer_id: true,
});

function useWalkInSaver(customerId: string) {
  const [createWalkIn] = useCreateWalkInMutation();
  const [updateVisit] = useUpdateVisitMutation();
  const [getVisit] = useLazyGetVisitQuery();
  return useSaveRecord<Visit, WalkInValues>({
    record: undefined,
    toFormValues: ({ procedure_type, staff_id, room_id }) => ({
      procedure_type,
      staff_id,
      room_id,
    }),
    createRecord: (id, values) =>
      createWalkIn({
        newWalkIn: { ...values, id, customer_id: customerId },
      }).unwrap(),
    updateRecord: (id, updatedAt, values) =>
      updateVisit({
        id,
        'If-Unmodified-Since': updatedAt,
        visitDetails: { ...values, status: 'waiting' },
      }).unwrap(),
    fetchRecord: id => getVisit({ id }).unwrap(),
  });
}

export function WalkInSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const { moveToStatus } = useBoardActions();
  const staffOptions = useVisitStaffOptions(true);
  const roomOptions = useRoomOptions();
  const [customer, setCustomer] = useState<CustomerSummary | null>(null);
  // A visit's customer cannot be edited, so it is fixed once a request may have been stored.
  const [hasSentRequest, setHasSentRequest] = useState(false);
  const { saveRecord, reloadRecord, error } = useWalkInSaver(
    customer?.id ?? '',
  );
  const form = useFormik({
    initialValues: INITIAL_VALUES,
    validate: values => validateWithSchema(formSchema, values),
    async onSubmit(values) {
      setHasSentRequest(true);
      const visit = await saveRecord(values);
      if (visit) {
        dispatch(visitCreated(visit));
        dispatch(announceStep(visit));
        onClose();
      }
    },
  });

  function checkInBooking(visit: Visit) {
    onClose();
    moveToStatus(visit, 'waiting');
  }

  // Both steps render a Sheet, so that it stays mounted and does not slide in again.
  const sheetProps = { title: t('today.walkIn'), isDirty: form.dirty, onClose };
  if (!customer) {
    return (
      <Sheet {...sheetProps} isScrollable={false}>
        <CustomerPicker onSelect={setCustomer} />
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheetProps}
      action={{
        label: t('today.steps.waiting'),
        onPress: form.submitForm,
        disabled: isOffline,
        loading: form.isSubmitting,
      }}
      notice={
        <SaveNotice
          error={error}
          onRetry={form.submitForm}
          onReload={() => reloadRecord(form)}
        />
      }
    >
      <SelectedCustomer
        customer={customer}
        onChange={hasSentRequest ? undefined : () => setCustomer(null)}
      />
      {!form.isSubmitting && (
        <ExistingVisitNotice
          customerId={customer.id}
          onCheckIn={checkInBooking}
        />
      )}
      <ProcedureField
        value={form.values.procedure_type}
        error={getFieldError(form, 'procedure_type')}
        onChange={name => form.setFieldValue('procedure_type', name)}
      />
      <SelectField
        label={t('today.walkInForm.staff')}
        options={staffOptions}
        value={form.values.staff_id}
        onChange={staffId => form.setFieldValue('staff_id', staffId)}
      />
      <SelectField
        label={t('today.walkInForm.room')}
        options={roomOptions}
        value={form.values.room_id}
        onChange={roomId => form.setFieldValue('room_id', roomId)}
      />
    </Sheet>
  );
}
