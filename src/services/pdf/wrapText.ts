/** Chinese and Japanese have no spaces, so each character, with its closing punctuation, is a word. */
const WORD_PATTERN =
  /[「『（]*[\u3000-\u9fff\uf900-\ufaff\uff00-\uffef][、。，．！？：；）」』ー]* *|[^ \u3000-\u9fff\uf900-\ufaff\uff00-\uffef]+ *| +/gu;

/** Splits `text` into lines no wider than `maxWidth`. A word that exceeds it is split anywhere. */
export function wrapText(
  text: string,
  maxWidth: number,
  measureText: (text: string) => number,
): string[] {
  const lines: string[] = [];
  for (const paragraph of text.split('\n')) {
    const words = (paragraph.match(WORD_PATTERN) ?? []).flatMap(word =>
      measureText(word) > maxWidth ? [...word] : [word],
    );
    let line = '';
    let lineWidth = 0;
    for (const word of words) {
      if (line !== '' && lineWidth + measureText(word.trimEnd()) > maxWidth) {
        lines.push(line.trimEnd());
        line = '';
        lineWidth = 0;
      }
      line += word;
      lineWidth += measureText(word);
    }
    lines.push(line.trimEnd());
  }
  return lines;
}
