import { PALETTES, type Palette } from '../../src/styles/palettes';
import { getContrast, MIN_TEXT_CONTRAST } from '../support/contrast';

type ColorName = keyof Palette;

const GROUNDS: ColorName[] = ['background', 'surface', 'surfaceMuted'];
const SOFT_FILLS: ColorName[] = [
  'primarySoft',
  'sunSoft',
  'shadeSoft',
  'dangerSoft',
];

/** Each text colour, with every fill that it may appear on. */
const FILLS_BY_TEXT: [ColorName, ColorName[]][] = [
  ['foreground', [...GROUNDS, ...SOFT_FILLS]],
  ['foregroundMuted', [...GROUNDS, ...SOFT_FILLS]],
  ['primary', [...GROUNDS, 'primarySoft']],
  ['danger', [...GROUNDS, 'dangerSoft']],
  ['sunText', [...GROUNDS, 'sunSoft']],
  ['shadeText', [...GROUNDS, 'shadeSoft']],
  ['onPrimary', ['primary']],
  ['onDanger', ['danger']],
  ['onSun', ['sun']],
  ['onShade', ['shade']],
];

const NAMED_PALETTES = Object.entries(PALETTES).flatMap(([themeId, schemes]) =>
  Object.entries(schemes).map(
    ([scheme, palette]) => [themeId, scheme, palette] as const,
  ),
);

test('getContrast matches the WCAG figure for #767676 on white', () => {
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

test.each(NAMED_PALETTES)(
  '%s %s keeps all text at a contrast of 4.5',
  (_themeId, _scheme, palette) => {
    const failingPairs = FILLS_BY_TEXT.flatMap(([text, fills]) =>
      fills
        .map(fill => ({
          text,
          fill,
          contrast: getContrast(palette[text], palette[fill]),
        }))
        .filter(({ contrast }) => contrast < MIN_TEXT_CONTRAST),
    );

    expect(failingPairs).toEqual([]);
  },
);
