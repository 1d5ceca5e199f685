/** Reduces a typed date to numbers and three-letter months, separated by single spaces. */
export function normalizeDateText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(\d)(st|nd|rd|th)\b/g, '$1')
    .replace(/([a-z]{3})[a-z]*/g, ' $1 ')
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
}
