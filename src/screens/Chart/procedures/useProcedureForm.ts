import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  normalizeProcedureValues,
  type ProcedureValues,
  toProcedureDetails,
  toProcedureValues,
  validateProcedure,
} from './procedureForm';
import {
  type ProcedureRecord,
  useCreateProcedureRecordMutation,
  useGetChartSummaryQuery,
  useLazyGetProcedureRecordQuery,
  useUpdateProcedureRecordMutation,
} from '../../../services/api';
import { useSaveRecord } from '../../../services/api/useSaveRecord';
import {
  useAppDispatch,
  useAppSelector,
  useClinicToday,
  useProfile,
} from '../../../store/hooks';
import { showToast } from '../../../store/toastSlice';
import { toClinicTime } from '../../../utils/clinicTime';

/** A new record starts as the user's own, now, within the visit that is under way. */
function useDefaultValues(customerId: string): ProcedureValues {
  const { staff_id: staffId, clinic } = useProfile();
  const today = useClinicToday();
  const currentMinute = useAppSelector(state => state.clock.currentMinute);
  const visit = useGetChartSummaryQuery({ id: customerId }).currentData?.visit;
  const currentVisit =
    visit?.date === today && visit.status !== 'expected' ? visit : undefined;
  return {
    name: currentVisit?.procedure_type ?? '',
    detail: '',
    performed_by: staffId,
    date: today,
    time: toClinicTime(currentMinute, clinic.timezone),
    visit_id: currentVisit?.id ?? null,
    materials: [],
  };
}

export function useProcedureForm(
  customerId: string,
  record: ProcedureRecord | undefined,
  onSaved: () => void,
) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { timezone } = useProfile().clinic;
  const [createProcedure] = useCreateProcedureRecordMutation();
  const [updateProcedure] = useUpdateProcedureRecordMutation();
  const [fetchProcedure, { data: latestRecord = record }] =
    useLazyGetProcedureRecordQuery();
  const defaultValues = useDefaultValues(customerId);
  const [initialValues] = useState(() =>
    record ? toProcedureValues(record, timezone) : defaultValues,
  );

  const { saveRecord, reloadRecord, error } = useSaveRecord<
    ProcedureRecord,
    ProcedureValues
  >({
    record,
    toFormValues: stored => toProcedureValues(stored, timezone),
    createRecord: (id, values) =>
      createProcedure({
        id: customerId,
        newProcedureRecord: { id, ...toProcedureDetails(values, timezone) },
      }).unwrap(),
    updateRecord: (id, updatedAt, values) =>
      updateProcedure({
        id,
        'If-Unmodified-Since': updatedAt,
        procedureRecordDetails: toProcedureDetails(
          values,
          timezone,
          latestRecord,
        ),
      }).unwrap(),
    fetchRecord: id => fetchProcedure({ id }).unwrap(),
  });

  const form = useFormik<ProcedureValues>({
    initialValues,
    validate: values => validateProcedure(values, timezone),
    async onSubmit(values) {
      if (await saveRecord(normalizeProcedureValues(values))) {
        dispatch(showToast({ message: t('chart.procedures.saved') }));
        onSaved();
      }
    },
  });

  return {
    form,
    error,
    latestRecord,
    reloadProcedure: () => reloadRecord(form),
  };
}
