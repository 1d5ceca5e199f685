import { format, isValid, parse, parseISO } from 'date-fns';

import { type IsoDate, toIsoDate } from '../../utils/dates';
import { normalizeDateText } from '../../utils/normalizeDateText';

const MIN_BIRTH_DATE = '1900-01-01';

/** Spellings of a date once its separators are single spaces. The day precedes a numeric month, except after a year. */
const DATE_FORMATS = [
  { shape: /^\d\d? \d\d? \d{4}$/, pattern: 'd M yyyy' },
  { shape: /^\d{4} \d\d? \d\d?$/, pattern: 'yyyy M d' },
  // 19 and 20 are centuries and never months, so the two 8-digit forms cannot be confused.
  { shape: /^(19|20)\d\d[01]\d{3}$/, pattern: 'yyyyMMdd' },
  { shape: /^\d{8}$/, pattern: 'ddMMyyyy' },
  { shape: /^\d\d? [a-z]{3} \d{4}$/, pattern: 'd MMM yyyy' },
  { shape: /^[a-z]{3} \d\d? \d{4}$/, pattern: 'MMM d yyyy' },
];

type BirthDateError = 'format' | 'nonexistent' | 'tooEarly' | 'future';

type ParsedBirthDate =
  | { date: IsoDate | null; error?: undefined }
  | { date: null; error: BirthDateError };

/** Parses a typed birth date. Blank text is a null date and no error. */
export function parseBirthDate(text: string, today: IsoDate): ParsedBirthDate {
  if (text.trim() === '') {
    return { date: null };
  }
  const normalizedText = normalizeDateText(text);
  const candidates = DATE_FORMATS.filter(({ shape }) =>
    shape.test(normalizedText),
  ).map(({ pattern }) => parse(normalizedText, pattern, parseISO(today)));
  const parsedDate = candidates.find(candidate => isValid(candidate));
  if (!parsedDate) {
    return { date: null, error: candidates.length ? 'nonexistent' : 'format' };
  }
  const date = toIsoDate(parsedDate);
  if (date < MIN_BIRTH_DATE) {
    return { date: null, error: 'tooEarly' };
  }
  return date > today ? { date: null, error: 'future' } : { date };
}

export function formatBirthDateInput(date: IsoDate | null): string {
  return date === null ? '' : format(parseISO(date), 'dd/MM/yyyy');
}
