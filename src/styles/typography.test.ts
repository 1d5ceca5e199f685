import { create as parseFont, type Font } from '@cantoo/fontkit';
import { readFileSync } from 'node:fs';

import { typography } from './typography';

test.each(Object.entries(typography))(
  'the line height of %s holds the ascent and descent of its font',
  (_variant, { fontFamily, fontSize, lineHeight }) => {
    const { ascent, descent, unitsPerEm } = parseFont(
      readFileSync(`src/assets/fonts/${fontFamily}.ttf`),
    ) as Font;

    expect(lineHeight).toBeGreaterThanOrEqual(
      (fontSize * (ascent - descent)) / unitsPerEm,
    );
  },
);
