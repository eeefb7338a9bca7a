import { isDaylight, type SunPosition } from '../../sun/sunPosition';
import { mixColors, WHITE } from '../colors';
import {
  createFill,
  createGroup,
  createStroke,
  setOpacity,
  type Drawing,
} from '../drawing';
import { scatterPoints, traceDots, traceEllipse, type Point } from '../paths';
import type { IslandPalette, SkyPhase } from './islandPalettes';

const DUSK_ELEVATION_DEG = 8;
const OVERCAST_COLORS = { light: '#C0C7D4', dark: '#4E5670' };
const LIGHT_COLORS = { day: WHITE, dusk: '#FFEADF', night: '#6484CC' };

export interface Sky {
  phase: SkyPhase;
  /** From the top of the screen to the bottom. */
  gradientColors: string[];
  /** True when the header and the status bar need light text. */
  isDark: boolean;
  isOvercast: boolean;
  cloudColor: string;
  /** Multiplies every colour of the island. */
  lightColor: string;
  /** Paler than `lightColor`, so that plants stand out after dark. */
  plantLightColor: string;
}

/** 'dusk' is any low sun, so it covers dawn too. */
export function getSkyPhase(sun: SunPosition): SkyPhase {
  if (!isDaylight(sun)) {
    return 'night';
  }
  return sun.elevationDeg < DUSK_ELEVATION_DEG ? 'dusk' : 'day';
}

interface SkyConditions {
  phase: SkyPhase;
  isOvercast: boolean;
  isDarkScheme: boolean;
}

export function getSky(
  palette: IslandPalette,
  { phase, isOvercast, isDarkScheme }: SkyConditions,
): Sky {
  const clearColors =
    phase === 'day' && isDarkScheme ? palette.dimDaySky : palette.skies[phase];
  const overcastColor = isDarkScheme
    ? OVERCAST_COLORS.dark
    : OVERCAST_COLORS.light;
  const greyFraction = isOvercast && phase === 'day' ? 0.7 : 0;
  const gradientColors = clearColors.map(color =>
    mixColors(color, overcastColor, greyFraction),
  );
  const isDark = isDarkScheme || phase !== 'day';
  const whiteFraction = phase === 'night' ? 0.1 : 0.35;
  return {
    phase,
    gradientColors,
    isDark,
    isOvercast,
    cloudColor: mixColors(
      gradientColors[1],
      WHITE,
      isDark ? whiteFraction : 0.85,
    ),
    lightColor: LIGHT_COLORS[phase],
    plantLightColor: mixColors(LIGHT_COLORS[phase], WHITE, 0.8),
  };
}

export const CLOUD_WIDTH = 100;

export function createCloud({ cloudColor, gradientColors }: Sky): Drawing {
  const outline =
    'M12 0C-4 0-4-18 12-18C12-32 32-36 40-26C46-46 76-42 76-22C90-26 96-16 92-12C104-10 102 0 90 0Z';
  return [
    createGroup(
      { y: 3 },
      createFill(mixColors(cloudColor, gradientColors[0], 0.25), outline),
    ),
    createFill(cloudColor, outline),
  ];
}

export const SUN_COLORS = { day: '#FFD95E', dusk: '#FFC27A' };
export const MOON_COLOR = '#FFF3CF';

export function createSun(color: string): Drawing {
  return [
    setOpacity(0.3, createFill(color, traceEllipse([0, 0], 30))),
    createFill(color, traceEllipse([0, 0], 22)),
    createFill(mixColors(color, WHITE, 0.35), traceEllipse([-2, -2], 17)),
  ];
}

export const MOON: Drawing = [
  createFill(MOON_COLOR, 'M5-19A19.5 19.5 0 1 0 19 7A15.5 15.5 0 0 1 5-19Z'),
  createFill(
    '#EBD9A8',
    traceDots(
      [
        [-10, 3],
        [-2, 12],
      ],
      2.2,
    ),
  ),
];

function traceSparkle([x, y]: Point, radius: number): string {
  const center = `${x} ${y}`;
  return `M${x} ${y - radius}Q${center} ${x + radius} ${y}Q${center} ${x} ${
    y + radius
  }Q${center} ${x - radius} ${y}Q${center} ${x} ${y - radius}Z`;
}

/** Returns the paths of two sets of stars, which twinkle in turn, over `width` by `height`. */
export function traceStarSets(width: number, height: number): string[] {
  const stars = scatterPoints(
    [width / 2, height / 2],
    170,
    width * 0.7,
    height * 0.7,
  )
    .map(
      ([x, y], index): Point => [
        x + 17 * Math.sin(index * 5),
        y + 17 * Math.cos(index * 3),
      ],
    )
    .filter(([, y]) => y > 0)
    .map((point, index) =>
      index % 7 === 0
        ? traceSparkle(point, 4.5)
        : traceEllipse(point, 0.7 + (index % 3) * 0.3),
    );
  return [0, 1].map(parity =>
    stars.filter((_, index) => index % 2 === parity).join(''),
  );
}

/** Two ribbons across `width`, each made of translucent strokes so that its edges fade. */
export function createAurora(width: number): Drawing {
  const ribbon = `M-40 40Q${width * 0.25} -30 ${width * 0.5} 14T${
    width + 40
  } -16`;
  return ['#B08CFF', '#5FF5B8'].map((color, index) =>
    createGroup(
      { y: index * 38, rotationDeg: index * 4 },
      ...[70, 58, 46, 34, 22, 10].map(strokeWidth =>
        createGroup(
          { y: -strokeWidth * 0.4 },
          setOpacity(0.1, createStroke(color, strokeWidth, ribbon)),
        ),
      ),
    ),
  );
}

export const SPARKLE: Drawing = [
  createFill(SUN_COLORS.day, traceSparkle([0, 0], 9)),
  createFill(WHITE, traceSparkle([0, 0], 5)),
];
