import { PALETTES, type Palette } from '../../src/styles/palettes';

const MIN_TEXT_CONTRAST = 4.5;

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

/** Returns the WCAG 2 relative luminance of a #RRGGBB colour. */
function getLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const value = parseInt(color.slice(index, index + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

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
