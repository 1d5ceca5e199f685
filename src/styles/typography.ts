export const fontFamilies = {
  regular: 'Cairo-Regular',
  semiBold: 'Cairo-SemiBold',
  bold: 'Cairo-Bold',
} as const;

// iOS raises and clips text whose lineHeight is below its font's ascent plus descent, which is
// 1.24 em in our copy of Cairo. Android's font padding would add Cairo's much taller glyph bounds.
function defineTextStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
) {
  return { fontFamily, fontSize, lineHeight, includeFontPadding: false };
}

export const typography = {
  display: defineTextStyle(fontFamilies.bold, 44, 56),
  title: defineTextStyle(fontFamilies.bold, 26, 34),
  section: defineTextStyle(fontFamilies.bold, 19, 26),
  cardTitle: defineTextStyle(fontFamilies.bold, 16, 22),
  button: defineTextStyle(fontFamilies.bold, 15, 22),
  body: defineTextStyle(fontFamilies.regular, 15, 22),
  bodyStrong: defineTextStyle(fontFamilies.semiBold, 15, 22),
  caption: defineTextStyle(fontFamilies.regular, 13, 18),
  captionStrong: defineTextStyle(fontFamilies.semiBold, 13, 18),
  consent: defineTextStyle(fontFamilies.regular, 18, 29),
};

export type TextVariant = keyof typeof typography;

/** As in the platforms' own type scales, headings grow less than body text. */
export const maxFontScales: Record<TextVariant, number> = {
  display: 1.2,
  title: 1.5,
  section: 1.7,
  cardTitle: 2,
  button: 2,
  body: 2,
  bodyStrong: 2,
  caption: 2,
  captionStrong: 2,
  consent: 2,
};
