import { mixColors } from '../../../src/lib/art/colors';
import { ISLAND_PALETTES } from '../../../src/lib/art/island/islandPalettes';
import { getSky, getSkyPhase } from '../../../src/lib/art/island/sky';
import { THEME_IDS } from '../../../src/lib/settings/settings';
import { PALETTES } from '../../../src/styles/palettes';
import { getContrast, MIN_TEXT_CONTRAST } from '../../support/contrast';

/** How far toward the gradient's middle colour the sky has turned behind the title. */
const TITLE_GRADIENT_FRACTION = 0.1;

const ALL_CONDITIONS = (['day', 'dusk', 'night'] as const).flatMap(phase =>
  [false, true].flatMap(isOvercast =>
    [false, true].map(isDarkScheme => ({ phase, isOvercast, isDarkScheme })),
  ),
);

test.each([
  [-10, 'night'],
  [0, 'night'],
  [0.1, 'dusk'],
  [7.9, 'dusk'],
  [8, 'day'],
])('a sun elevation of %d° gives the %s sky', (elevationDeg, expectedPhase) => {
  expect(getSkyPhase({ azimuthDeg: 270, elevationDeg })).toBe(expectedPhase);
});

test.each(THEME_IDS)('the title is legible on every sky of %s', themeId => {
  const illegibleConditions = ALL_CONDITIONS.filter(conditions => {
    const {
      gradientColors: [top, middle],
      isDark,
    } = getSky(ISLAND_PALETTES[themeId], conditions);
    const { foreground } = PALETTES[themeId][isDark ? 'dark' : 'light'];
    return (
      getContrast(foreground, mixColors(top, middle, TITLE_GRADIENT_FRACTION)) <
      MIN_TEXT_CONTRAST
    );
  });

  expect(illegibleConditions).toEqual([]);
});
