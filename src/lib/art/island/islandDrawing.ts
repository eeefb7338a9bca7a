import { PLOT_POINTS } from '../../island/sceneLayout';
import { darkenColor, lightenColor } from '../colors';
import {
  createFill,
  createGroup,
  createStroke,
  setOpacity,
  type Drawing,
} from '../drawing';
import {
  scatterPoints,
  traceDots,
  traceEllipse,
  traceLine,
  type Box,
  type Point,
} from '../paths';
import { createCrown, type Lobe } from '../plants/foliage';
import type { IslandPalette } from './islandPalettes';
import {
  createBoulders,
  createCrystals,
  createDen,
  createFence,
  createSteps,
  createVine,
  LAMP_HEIGHT,
  LAMP_POST,
  MUSHROOM,
} from './scenery';
import {
  createLawn,
  createSoilWall,
  createStoneWall,
  type Terrace,
} from './terrace';

const UPPER_TERRACE: Terrace = {
  center: [160, 55],
  radiusX: 134,
  radiusY: 43,
  wallHeight: 14,
};
const MAIN_TERRACE: Terrace = {
  center: [160, 152],
  radiusX: 151,
  radiusY: 88,
  wallHeight: 15,
};
const PET_LEDGE: Terrace = {
  center: [160, 300],
  radiusX: 112,
  radiusY: 22,
  wallHeight: 10,
};

/** Low bushes behind the upper terrace and in the corners beside it. */
// prettier-ignore
const HEDGE_LOBES: Lobe[] = [
  [92, 14, 11], [76, 18, 13], [60, 27, 10], [226, 15, 9], [241, 17, 13], [258, 25, 11],
  [29, 70, 11], [25, 86, 12], [19, 100, 8], [293, 72, 10], [296, 87, 12], [302, 102, 8],
];

const DEN_POINT = { x: 88, y: 286 };
const LAMP_POINTS = [
  { x: 56, y: 302 },
  { x: 277, y: 62 },
];

/** The centres of whatever glows after dark. */
export const LIGHT_POINTS: readonly Point[] = [
  [DEN_POINT.x, DEN_POINT.y - 16],
  ...LAMP_POINTS.map(({ x, y }): Point => [x, y - LAMP_HEIGHT]),
];

/** The two drops of the waterfall: into the pond, then off the island. */
export const WATERFALLS = [
  { x: 232, topY: 254, bottomY: 292 },
  { x: 236, topY: 316, bottomY: 392 },
];

export const ISLET_PLACEMENTS = [
  { x: 30, y: 338, scale: 1 },
  { x: 292, y: 318, scale: 0.72 },
  { x: 72, y: 388, scale: 0.45 },
];

export const ISLETS_BOX: Box = { x: 10, y: 310, width: 298, height: 94 };

function createRock({ rock }: IslandPalette): Drawing {
  return [
    createFill(
      rock,
      'M13 180L22 238L38 262L47 308L72 344L88 350L104 382L121 364L140 392L150 386L168 408L194 368L210 378L228 346L250 340L273 306L282 264L298 240L307 180Z',
    ),
    createFill(
      lightenColor(rock, 0.16),
      'M13 180L22 238L38 262L52 226Z',
      'M47 308L72 344L88 350L104 382L100 320Z',
      'M128 330L140 392L150 386L156 330Z',
    ),
    createFill(
      darkenColor(rock, 0.26),
      'M104 382L121 364L128 330L112 326Z',
      'M168 408L194 368L204 326L172 330Z',
      'M52 226L38 262L47 308L66 290Z',
      'M120 240L128 290H196L206 240Z',
    ),
    createFill(
      darkenColor(rock, 0.5),
      'M194 368L210 378L228 346L250 340L273 306L282 264L298 240L307 180L268 226L256 290L204 326Z',
    ),
    createStroke(
      darkenColor(rock, 0.4),
      1.2,
      'M28 240L44 246M76 340L94 344M134 360L152 363M158 378L178 374M110 266L122 268',
    ),
  ];
}

function createWater({ water, stone, rock }: IslandPalette): Drawing {
  const foam = lightenColor(water, 0.75);
  return [
    createFill(darkenColor(rock, 0.85), 'M220 262C218 242 246 242 244 262Z'),
    createFill(darkenColor(stone, 0.15), traceEllipse([230, 298], 31, 12)),
    createFill(
      water,
      traceEllipse([230, 298], 28, 9.5),
      'M223 258Q232 248 241 258L242 296H222Z',
      'M227 302H245Q247 312 246 326L245 366H227L226 326Q225 312 227 302Z',
    ),
    ...[0.7, 0.45, 0.22].map((opacity, index) =>
      setOpacity(
        opacity,
        createStroke(
          water,
          5.5 - index,
          ...[230, 236, 242].map((x, column) =>
            traceLine([x, 364], [x, 376 + index * 11 + (column % 2) * 7]),
          ),
        ),
      ),
    ),
    createStroke(
      foam,
      1.2,
      'M227 260V274M237 266V284M231 322V342M241 332V358M208 298Q211 302 219 303',
    ),
    createFill(
      foam,
      traceDots(
        [
          [223, 294],
          [229, 296],
          [236, 296],
          [241, 294],
        ],
        3.4,
      ),
      traceEllipse([236, 315], 8, 1.3),
    ),
  ];
}

/** Grass tufts and speckles, scattered over `terrace` wherever no plot is. */
function createGroundCover(
  terrace: Terrace,
  count: number,
  palette: IslandPalette,
): Drawing {
  const points = scatterPoints(
    terrace.center,
    count,
    terrace.radiusX * 0.98,
    terrace.radiusY * 0.96,
  ).filter(([x, y]) =>
    PLOT_POINTS.every(
      ([plotX, plotY]) => Math.abs(x - plotX) > 22 || Math.abs(y - plotY) > 14,
    ),
  );
  const selectPoints = (remainder: number) =>
    points.filter((_, index) => index % 3 === remainder);
  const tufts = selectPoints(0).flatMap(([x, y]) =>
    [-2.5, 0, 2.5].map(lean =>
      traceLine([x + lean * 0.5, y], [x + lean, y - 4 + Math.abs(lean) * 0.4]),
    ),
  );
  return [
    createStroke(darkenColor(palette.grass, 0.26), 1, ...tufts),
    ...palette.speckles.map((color, index) =>
      createFill(
        color,
        ...selectPoints(index + 1).map(point =>
          traceEllipse(point, 1.9, 1.3, point[0]),
        ),
      ),
    ),
  ];
}

/** The island without its plots, plants and pet, in the scene units of `sceneLayout`. */
export function createIslandDrawing(palette: IslandPalette): Drawing {
  const boulders = createBoulders(palette);
  const crystals = createCrystals(palette);
  return [
    ...createRock(palette),
    createGroup({ x: 112, y: 358, rotationDeg: -14 }, ...crystals),
    createGroup({ x: 180, y: 366, rotationDeg: 16, scale: 0.8 }, ...crystals),
    createGroup({ x: 278, y: 258, rotationDeg: 24, scale: 0.75 }, ...crystals),

    ...createSoilWall(PET_LEDGE, palette),
    createGroup({ x: 84, y: 318 }, ...createVine(palette, 30)),
    createGroup({ x: 198, y: 324 }, ...createVine(palette, 24)),
    ...createLawn(PET_LEDGE, palette, 6),
    ...createGroundCover(PET_LEDGE, 20, palette),
    ...createSoilWall(MAIN_TERRACE, palette),
    createGroup(DEN_POINT, ...createDen(palette)),
    ...createWater(palette),
    createGroup({ x: 258, y: 304, scale: 0.7 }, ...boulders),
    createGroup({ x: 78, y: 311 }, ...MUSHROOM),
    createGroup({ x: 85, y: 314, scale: 0.7 }, ...MUSHROOM),

    createGroup({ x: 20, y: 190 }, ...createVine(palette, 52)),
    createGroup({ x: 44, y: 214 }, ...createVine(palette, 38)),
    createGroup({ x: 264, y: 220 }, ...createVine(palette, 40)),
    createGroup({ x: 298, y: 190 }, ...createVine(palette, 58)),
    ...createLawn(MAIN_TERRACE, palette, 9),
    ...createGroundCover(MAIN_TERRACE, 110, palette),
    createGroup({ x: 26, y: 172, scale: 0.9 }, ...boulders),
    createGroup({ x: 290, y: 178 }, ...MUSHROOM),

    ...createCrown(palette.grassEdge, HEDGE_LOBES),
    ...createStoneWall(UPPER_TERRACE, palette),
    ...createLawn(UPPER_TERRACE, palette, 4),
    ...createGroundCover(UPPER_TERRACE, 50, palette),
    createGroup({ x: 160, y: 98 }, ...createSteps(palette)),
    createGroup({ x: 33, y: 46 }, ...createFence(30, 19)),
    createGroup({ x: 280, y: 41, isMirrored: true }, ...createFence(24, 14)),
    ...LAMP_POINTS.map(placement => createGroup(placement, ...LAMP_POST)),
  ];
}
