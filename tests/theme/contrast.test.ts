import Color from 'color';

import { type ColorName, DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors';
import { GRADE_COLORS } from '../../src/theme/gradeColors';

type Pair = [foreground: ColorName, background: ColorName];

const PLAIN_FILLS: ColorName[] = ['background', 'surface'];
const ALL_FILLS: ColorName[] = [...PLAIN_FILLS, 'peachTint', 'mintTint', 'skyTint', 'sandTint'];

function listPairs(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): Pair => [foreground, background]),
  );
}

const TEXT_PAIRS: Pair[] = [
  ...listPairs(['text', 'secondaryText'], ALL_FILLS),
  ...listPairs(['accentText', 'success', 'warningText'], PLAIN_FILLS),
  ...listPairs(['onPrimary'], ['primary', 'accentText']),
  ...Object.values(GRADE_COLORS).map(({ text, fill }): Pair => [text, fill]),
  ['onSuccess', 'success'],
  ['text', 'border'],
];

const GRAPHIC_PAIRS: Pair[] = [
  ...listPairs(['outline'], PLAIN_FILLS),
  ...listPairs(['primary'], ALL_FILLS),
  ['accent', 'surface'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_, colors) => {
  const computeContrast = (first: ColorName, second: ColorName) =>
    Color(colors[first]).contrast(Color(colors[second]));

  it.each(TEXT_PAIRS)('has 4.5:1 for %s text on %s', (foreground, background) => {
    expect(computeContrast(foreground, background)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(GRAPHIC_PAIRS)('has 3:1 for %s graphics on %s', (foreground, background) => {
    expect(computeContrast(foreground, background)).toBeGreaterThanOrEqual(3);
  });
});
