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
