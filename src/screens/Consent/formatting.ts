import { i18n } from '../../i18n';
import type { ConsentSnapshot } from '../../services/api';
import { toClinicDate, toClinicTime } from '../../utils/clinicTime';
import { formatIsoDate } from '../../utils/dates';

const MAX_LISTED_CHARACTER_COUNT = 12;

export function formatName(
  name: string,
  latinSpelling: string | undefined,
): string {
  return latinSpelling === undefined ? name : `${name} (${latinSpelling})`;
}

export function formatSigner(snapshot: ConsentSnapshot): string {
  const { guardian, latin_spellings: spellings } = snapshot;
  return guardian
    ? i18n.t('consent.guardianSigner', {
        name: formatName(guardian.name, spellings.guardian),
        relationship: guardian.relationship,
      })
    : i18n.t('consent.customerSigner', {
        name: formatName(snapshot.customer_name, spellings.customer),
      });
}

export function formatInstant(instant: string, timezone: string): string {
  const date = formatIsoDate(toClinicDate(instant, timezone), 'withYear');
  return `${date}, ${toClinicTime(instant, timezone)}`;
}

export function formatCharacters(characters: string[]): string {
  const listed = characters.slice(0, MAX_LISTED_CHARACTER_COUNT).join(' ');
  return characters.length > MAX_LISTED_CHARACTER_COUNT
    ? `${listed} …`
    : listed;
}
