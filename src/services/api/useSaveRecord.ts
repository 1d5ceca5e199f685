import type { FormikProps } from 'formik';
import { useRef, useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import { type ApiError, toApiError } from './ApiError';

interface StoredRecord {
  id: string;
  updated_at: string;
}

interface SaveRecordOptions<Row, Values> {
  /** The row that the form opens with, or undefined for a new one. Later values are ignored. */
  record: Row | undefined;
  toFormValues(record: Row): Values;
  /** Omit it in a form that always has a `record`. */
  createRecord?(id: string, values: Values): Promise<Row>;
  /** `updatedAt` is the value of If-Unmodified-Since. */
  updateRecord(id: string, updatedAt: string, values: Values): Promise<Row>;
  /** Must bypass the cache, as a lazy query's trigger does. */
  fetchRecord(id: string): Promise<Row>;
}

interface RecordSaver<Row, Values> {
  /** Resolves to the stored row, or sets `error` and resolves to undefined. */
  saveRecord(values: Values): Promise<Row | undefined>;
  /** Loads the latest row into `form`, except for the fields that the user has edited. */
  reloadRecord(form: FormikProps<Values>): Promise<void>;
  error: ApiError | undefined;
  clearError(): void;
}

/** The server may have committed a request that fails with one of these codes. */
const UNKNOWN_OUTCOME_CODES = ['timeout', 'offline'];

/** Compares by content, ignoring the surrounding whitespace that the server trims. */
function isSameValue(left: unknown, right: unknown): boolean {
  const trimText = (_key: string, value: unknown) =>
    typeof value === 'string' ? value.trim() : value;
  return JSON.stringify(left, trimText) === JSON.stringify(right, trimText);
}

function pickEditedValues<Values extends object>(
  values: Values,
  baseValues: Values,
): object {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => !isSameValue(value, baseValues[name as keyof Values]),
    ),
  );
}

/** Creates or updates the record of one form, without duplicating it or overwriting another writer. */
export function useSaveRecord<Row extends StoredRecord, Values extends object>({
  record,
  toFormValues,
  createRecord,
  updateRecord,
  fetchRecord,
}: SaveRecordOptions<Row, Values>): RecordSaver<Row, Values> {
  const [id] = useState(() => record?.id ?? generateUuid());
  const [baseRecord, setBaseRecord] = useState(record);
  const [error, setError] = useState<ApiError>();
  // While true, a stale response may be caused by this form's own earlier update.
  const hasUnconfirmedUpdate = useRef(false);

  async function sendCreate(values: Values): Promise<Row> {
    if (!createRecord) {
      throw new Error('useSaveRecord requires record or createRecord');
    }
    try {
      return await createRecord(id, values);
    } catch (caught) {
      // An earlier attempt was stored with other values, so the next save is an update.
      if (toApiError(caught).code === 'already_exists') {
        setBaseRecord(await fetchRecord(id));
      }
      throw caught;
    }
  }

  async function sendUpdate(updatedAt: string, values: Values): Promise<Row> {
    try {
      return await updateRecord(id, updatedAt, values);
    } catch (caught) {
      const { code } = toApiError(caught);
      const isOutcomeUnknown = UNKNOWN_OUTCOME_CODES.includes(code);
      hasUnconfirmedUpdate.current ||= isOutcomeUnknown;
      if (
        isOutcomeUnknown ||
        (code === 'stale' && hasUnconfirmedUpdate.current)
      ) {
        const latest = await fetchRecord(id);
        const unsavedValues = pickEditedValues(values, toFormValues(latest));
        if (Object.keys(unsavedValues).length === 0) {
          return latest;
        }
      }
      throw caught;
    }
  }

  async function saveRecord(values: Values): Promise<Row | undefined> {
    setError(undefined);
    try {
      const saved = await (baseRecord
        ? sendUpdate(baseRecord.updated_at, values)
        : sendCreate(values));
      hasUnconfirmedUpdate.current = false;
      setBaseRecord(saved);
      return saved;
    } catch (caught) {
      setError(toApiError(caught));
      return undefined;
    }
  }

  async function reloadRecord(form: FormikProps<Values>): Promise<void> {
    try {
      const latest = await fetchRecord(id);
      const latestValues = toFormValues(latest);
      const editedValues = pickEditedValues(form.values, form.initialValues);
      form.resetForm({ values: latestValues });
      form.setValues({ ...latestValues, ...editedValues });
      setBaseRecord(latest);
      setError(undefined);
    } catch (caught) {
      setError(toApiError(caught));
    }
  }

  return {
    saveRecord,
    reloadRecord,
    error,
    clearError: () => setError(undefined),
  };
}
