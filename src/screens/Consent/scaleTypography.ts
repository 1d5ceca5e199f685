import { typography } from '../../styles';

/** Returns the font size and line height of `variant`, multiplied by `textScale`. */
export function scaleTypography(
  variant: keyof typeof typography,
  textScale: number,
) {
  const { fontSize, lineHeight } = typography[variant];
  return { fontSize: fontSize * textScale, lineHeight: lineHeight * textScale };
}
