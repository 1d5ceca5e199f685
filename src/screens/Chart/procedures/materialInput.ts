import { endOfMonth, isValid, parse } from 'date-fns';

import { type IsoDate, toIsoDate } from '../../../utils/dates';
import { normalizeDateText } from '../../../utils/normalizeDateText';

/** Spellings once separators are single spaces. 03/04/2028 is absent: its order is ambiguous. */
const EXPIRY_FORMATS = [
  { shape: /^\d{4} \d\d? \d\d?$/, pattern: 'yyyy M d' },
  { shape: /^20\d{6}$/, pattern: 'yyyyMMdd' },
  { shape: /^\d\d? [a-z]{3} \d{4}$/, pattern: 'd MMM yyyy' },
  { shape: /^\d{4} \d\d?$/, pattern: 'yyyy M' },
  { shape: /^\d\d? \d{4}$/, pattern: 'M yyyy' },
  { shape: /^[a-z]{3} \d{4}$/, pattern: 'MMM yyyy' },
];

/** Parses an expiry as packages print it. A month without a day means its last day. */
export function parseExpiryInput(text: string): IsoDate | null {
  const normalizedText = normalizeDateText(text);
  const format = EXPIRY_FORMATS.find(({ shape }) => shape.test(normalizedText));
  const date = format && parse(normalizedText, format.pattern, new Date());
  if (!date || !isValid(date)) {
    return null;
  }
  return toIsoDate(format.pattern.includes('d') ? date : endOfMonth(date));
}

/** Accepts a decimal point or comma. Returns NaN for 1,000, which could mean one or a thousand. */
export function parseQuantityInput(text: string): number {
  const normalizedText = text.normalize('NFKC').trim();
  const isDecimal = /^\d*[.,]?\d+$/.test(normalizedText);
  const isAmbiguous = /^[1-9]\d{0,2},\d{3}$/.test(normalizedText);
  return isDecimal && !isAmbiguous
    ? Number(normalizedText.replace(',', '.'))
    : NaN;
}
