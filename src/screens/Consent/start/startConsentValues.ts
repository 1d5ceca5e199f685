import { i18n } from '../../../i18n';
import {
  type LatinSpellings,
  type NewConsent,
  schemas,
} from '../../../services/api';
import type { DocumentServices } from '../../../services/device/DocumentServices';
import { findUnprintableCharacters } from '../../../services/pdf';
import { validateWithSchema } from '../../../utils/validation';
import { formatCharacters } from '../formatting';

export type NameRole = keyof LatinSpellings;

/** The keys of LatinSpellings hold the typed spellings. */
export interface StartConsentValues extends Required<LatinSpellings> {
  template_id: string;
  procedure_name: string;
  signer: 'customer' | 'guardian';
  /** The guardian's name and relationship. */
  name: string;
  relationship: string;
}

const NAME_ROLES: NameRole[] = ['customer', 'guardian', 'witness', 'clinic'];
const bodySchema = schemas.StartConsentBody;

function pickSpellings(
  values: StartConsentValues,
  roles: NameRole[],
): LatinSpellings {
  return Object.fromEntries(roles.map(role => [role, values[role].trim()]));
}

export function validateStartConsent(
  values: StartConsentValues,
): Record<string, string> {
  return {
    ...validateWithSchema(bodySchema.pick({ procedure_name: true }), values),
    ...(values.signer === 'guardian' &&
      validateWithSchema(bodySchema.shape.guardian, values)),
    ...(values.template_id === '' && {
      template_id: i18n.t('consent.start.chooseTemplate'),
    }),
  };
}

/** Returns the roles whose name the PDF fonts cannot print. */
export async function findRolesToSpell(
  documents: DocumentServices,
  names: Partial<Record<NameRole, string>>,
): Promise<NameRole[]> {
  const roles: NameRole[] = [];
  for (const role of NAME_ROLES) {
    const characters = await findUnprintableCharacters(documents, [
      names[role] ?? '',
    ]);
    if (characters.length > 0) {
      roles.push(role);
    }
  }
  return roles;
}

/** Returns field errors for missing Latin spellings, and for typed text that cannot be printed. */
export async function validatePrintedValues(
  documents: DocumentServices,
  values: StartConsentValues,
  rolesToSpell: NameRole[],
): Promise<Record<string, string>> {
  const errors = validateWithSchema(
    bodySchema.shape.latin_spellings,
    pickSpellings(values, rolesToSpell),
  );
  const fields: (keyof StartConsentValues)[] = [
    'procedure_name',
    ...rolesToSpell,
  ];
  if (values.signer === 'guardian') {
    fields.push('relationship');
  }
  for (const field of fields) {
    const characters = await findUnprintableCharacters(documents, [
      values[field],
    ]);
    if (characters.length > 0) {
      errors[field] = i18n.t('consent.unprintable', {
        characters: formatCharacters(characters),
      });
    }
  }
  return errors;
}

export function toConsentDetails(
  values: StartConsentValues,
  rolesToSpell: NameRole[],
): Omit<NewConsent, 'id' | 'customer_id'> {
  return {
    template_id: values.template_id,
    procedure_name: values.procedure_name,
    guardian:
      values.signer === 'guardian'
        ? { name: values.name.trim(), relationship: values.relationship.trim() }
        : undefined,
    latin_spellings: pickSpellings(values, rolesToSpell),
  };
}
