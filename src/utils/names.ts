/** Returns the first letters of the first and last words, ignoring a title such as "Dr.". */
export function getInitials(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .replace(/^\S+\.\s+/, '')
    .split(/\s+/);
  return [first, others.at(-1) ?? '']
    .map(word => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}

/** Latin letters that Unicode does not decompose into a base letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};

/** Splits a name into words, ignoring case, accents and punctuation. */
export function splitIntoWords(name: string): string[] {
  return name
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’.]/g, '')
    .replace(/[łøđıßæœ]/g, letter => PLAIN_LETTERS[letter] ?? letter)
    .split(/[\s,-]+/)
    .filter(word => word !== '');
}

/** Reports whether `name` contains every word of `query`, in any order. */
export function isNameMatch(name: string, query: string): boolean {
  const letters = splitIntoWords(name).join('');
  return splitIntoWords(query).every(word => letters.includes(word));
}
