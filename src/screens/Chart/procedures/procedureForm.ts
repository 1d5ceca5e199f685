import type { FormikErrors } from 'formik';

import { parseExpiryInput, parseQuantityInput } from './materialInput';
import type { FormattedFields } from '../../../components/ConflictNotice';
import { i18n } from '../../../i18n';
import {
  type MaterialDetails,
  type ProcedureRecord,
  type ProcedureRecordDetails,
  schemas,
} from '../../../services/api';
import {
  toClinicDate,
  toClinicTime,
  toInstant,
} from '../../../utils/clinicTime';
import { formatIsoDate, type IsoDate } from '../../../utils/dates';
import { parseTimeInput } from '../../../utils/parseTimeInput';
import { validateWithSchema } from '../../../utils/validation';
import { joinFacts } from '../chartText';

/** A material as typed. */
export type MaterialValues = Record<keyof MaterialDetails, string>;

export interface ProcedureValues {
  name: string;
  detail: string;
  performed_by: string;
  date: IsoDate;
  time: string;
  visit_id: string | null;
  materials: MaterialValues[];
}

export const BLANK_MATERIAL: MaterialValues = {
  product: '',
  lot: '',
  expires_on: '',
  quantity: '',
  unit: '',
};

const detailsSchema = schemas.UpdateProcedureRecordBody;

export const MAX_MATERIAL_COUNT = schemas.updateProcedureRecordBodyMaterialsMax;

function toMaterialValues(material: MaterialDetails): MaterialValues {
  return {
    product: material.product,
    lot: material.lot,
    expires_on: material.expires_on ?? '',
    quantity: String(material.quantity),
    unit: material.unit,
  };
}

export function toProcedureValues(
  record: ProcedureRecord,
  timezone: string,
): ProcedureValues {
  return {
    name: record.name,
    detail: record.detail,
    performed_by: record.performed_by,
    date: toClinicDate(record.performed_at, timezone),
    time: toClinicTime(record.performed_at, timezone),
    visit_id: record.visit_id,
    materials: record.materials.map(toMaterialValues),
  };
}

function isFilledIn(material: MaterialValues): boolean {
  return Object.values(material).some(value => value.trim() !== '');
}

function toMaterialDetails(material: MaterialValues): MaterialDetails {
  return {
    ...material,
    expires_on: parseExpiryInput(material.expires_on),
    quantity: parseQuantityInput(material.quantity),
  };
}

function getPerformedAt(
  { date, time }: ProcedureValues,
  timezone: string,
): string | null {
  const clockTime = parseTimeInput(time);
  return clockTime && toInstant(date, clockTime, timezone);
}

/** Respells valid values as toProcedureValues would, so that they compare equal to the stored record. */
export function normalizeProcedureValues(
  values: ProcedureValues,
): ProcedureValues {
  return {
    ...values,
    time: parseTimeInput(values.time) ?? values.time,
    materials: values.materials
      .filter(isFilledIn)
      .map(toMaterialDetails)
      .map(toMaterialValues),
  };
}

/** Converts valid values. An unchanged date and time keep `record`'s instant, with its seconds. */
export function toProcedureDetails(
  values: ProcedureValues,
  timezone: string,
  record?: ProcedureRecord,
): ProcedureRecordDetails {
  const performedAt = getPerformedAt(values, timezone);
  const isTimeUnchanged =
    record &&
    performedAt ===
      getPerformedAt(toProcedureValues(record, timezone), timezone);
  return {
    name: values.name,
    detail: values.detail,
    performed_by: values.performed_by,
    performed_at: isTimeUnchanged ? record.performed_at : (performedAt ?? ''),
    visit_id: values.visit_id,
    materials: values.materials.filter(isFilledIn).map(toMaterialDetails),
  };
}

function validateMaterial(
  material: MaterialValues,
): FormikErrors<MaterialValues> {
  if (!isFilledIn(material)) {
    return {};
  }
  const details = toMaterialDetails(material);
  const errors = validateWithSchema(
    detailsSchema.shape.materials.element,
    details,
  );
  if (errors.quantity) {
    errors.quantity = i18n.t('chart.materials.invalidQuantity');
  }
  if (material.expires_on.trim() !== '' && details.expires_on === null) {
    errors.expires_on = i18n.t('chart.materials.invalidExpiry');
  }
  return errors;
}

export function validateProcedure(
  values: ProcedureValues,
  timezone: string,
): FormikErrors<ProcedureValues> {
  const errors: FormikErrors<ProcedureValues> = validateWithSchema(
    detailsSchema.pick({ name: true, detail: true }),
    values,
  );
  if (parseTimeInput(values.time) === null) {
    errors.time = i18n.t('common.validation.time');
  } else if (getPerformedAt(values, timezone) === null) {
    errors.time = i18n.t('chart.procedures.skippedTime');
  }
  const materialErrors = values.materials.map(validateMaterial);
  if (materialErrors.some(entry => Object.keys(entry).length > 0)) {
    errors.materials = materialErrors;
  }
  return errors;
}

function formatMaterial(material: MaterialValues): string {
  const { product, quantity, unit, lot, expires_on: expiryDate } = material;
  return joinFacts(
    product,
    `${quantity} ${unit}`.trim(),
    lot && i18n.t('chart.materials.lotNamed', { lot }),
    expiryDate && i18n.t('chart.materials.expires', { date: expiryDate }),
  );
}

export function formatProcedureFields(
  values: ProcedureValues,
  performerName: string,
): FormattedFields<ProcedureValues> {
  const { t } = i18n;
  const date = formatIsoDate(values.date, 'withYear');
  return {
    name: { label: t('chart.procedures.name'), text: values.name },
    detail: { label: t('chart.procedures.detail'), text: values.detail },
    performed_by: {
      label: t('chart.procedures.performer'),
      text: performerName,
    },
    date: { label: t('chart.procedures.date'), text: date },
    time: { label: t('chart.procedures.time'), text: values.time },
    visit_id: {
      label: t('chart.procedures.visit'),
      text: values.visit_id
        ? t('chart.procedures.visitOn', { date })
        : t('chart.procedures.noVisit'),
    },
    materials: {
      label: t('chart.materials.title'),
      text: values.materials.map(formatMaterial).join('; '),
    },
  };
}
