/** The flowers of single species. Each has its origin where the stem meets it. */
import { lightenColor } from '../colors';
import {
  addReflection,
  createFill,
  createStroke,
  type Drawing,
} from '../drawing';
import {
  movePoint,
  scatterPoints,
  spreadAngles,
  spreadValues,
  traceDots,
  traceEllipse,
  traceLeaf,
  traceLine,
  tracePetal,
  type Point,
} from '../paths';
import { IVORY_COLOR, LEAF_COLORS, POLLEN_COLOR } from './plantModel';

import { createDisc, createPetalRing, ORIGIN } from './flowerParts';

export const DAISY_HEAD: Drawing = [
  createPetalRing('#C9CFE4', { count: 11, length: 17.6, width: 6.4 }),
  createPetalRing(IVORY_COLOR, { count: 11, length: 16.6, width: 5 }),
  ...createDisc(POLLEN_COLOR, 5.5),
];

export const DANDELION_HEAD: Drawing = [
  createPetalRing('#F5B014', { count: 18, length: 13, width: 3.6 }),
  createPetalRing('#FFD83D', { count: 14, length: 9, width: 3.6 }),
];

export const DANDELION_SEED_HEAD: Drawing = [
  { ...createFill('#DFE6EE', traceEllipse(ORIGIN, 16)), opacity: 0.75 },
  createStroke(
    IVORY_COLOR,
    1,
    ...spreadAngles(16).map(angleDeg =>
      traceLine(ORIGIN, movePoint(ORIGIN, angleDeg, 15)),
    ),
  ),
  createFill(
    IVORY_COLOR,
    traceDots(
      spreadAngles(16).map(angleDeg => movePoint(ORIGIN, angleDeg, 15)),
      2.3,
    ),
  ),
  ...createDisc('#B99A6B', 3),
];

export const SUNFLOWER_HEAD: Drawing = [
  createPetalRing('#F29D12', {
    count: 13,
    length: 25,
    width: 8,
    firstDeg: 14,
    isPointed: true,
  }),
  createPetalRing('#FFCD2E', {
    count: 13,
    length: 24,
    width: 8,
    isPointed: true,
  }),
  ...createDisc('#744525', 11.5),
  createFill('#A56B35', traceDots(scatterPoints(ORIGIN, 16, 8.5), 1)),
];

export const POPPY_HEAD: Drawing = [
  createFill(
    '#CF2A2F',
    traceEllipse([-7, -7], 10, 9),
    traceEllipse([7, -7], 10, 9),
  ),
  createFill(
    '#F4483A',
    traceEllipse([-8, 1], 10, 7.5, 25),
    traceEllipse([8, 1], 10, 7.5, -25),
    traceEllipse([0, 4], 10, 6),
  ),
  createPetalRing('#33213A', { count: 9, length: 6, width: 2.4 }),
  ...createDisc('#9DBB6A', 2.4),
];

export const DAFFODIL_HEAD: Drawing = [
  createPetalRing('#F6D33C', {
    count: 3,
    length: 18,
    width: 11,
    firstDeg: 60,
    isPointed: true,
  }),
  createPetalRing('#FFE76B', {
    count: 3,
    length: 18,
    width: 11,
    isPointed: true,
  }),
  createFill('#FFA51F', 'M-2-5L8-6L8 8L-2 5Q-7 0-2-5Z'),
  createFill('#FF8A1A', traceEllipse([8, 1], 4.6, 7.6)),
  createFill('#D8620F', traceEllipse([8.3, 1], 2.4, 4.8)),
];

export const CROCUS_HEAD: Drawing = [
  createFill(
    '#7547C4',
    tracePetal(ORIGIN, -13, 31, 12),
    tracePetal(ORIGIN, 13, 31, 12),
  ),
  createStroke('#FFA51F', 2.4, 'M0-14V-29M0-18L-4-27M0-18L4-27'),
  createFill(
    '#9C72E3',
    tracePetal([0, 2], -29, 29, 11),
    tracePetal([0, 2], 29, 29, 11),
  ),
  createFill('#BD9CF2', tracePetal([0, 3], 0, 25, 12)),
];

export const IRIS_HEAD: Drawing = [
  createFill(
    '#7F93F2',
    tracePetal(ORIGIN, -26, 17, 9),
    tracePetal(ORIGIN, 26, 17, 9),
  ),
  createFill('#A9B8FA', traceLeaf(ORIGIN, 0, 22, 11)),
  addReflection(
    createFill('#4147BF', 'M0 0C-8-8-21-4-19 10C-18 16-9 13-7 6Q-5 2 0 0Z'),
    createStroke(POLLEN_COLOR, 2, 'M-4-1Q-10-2-13 3'),
  ),
  createFill('#5159D6', tracePetal([0, -1], 180, 18, 12)),
  createFill(POLLEN_COLOR, traceLeaf(ORIGIN, 180, 10, 3.4)),
];

export const ROSE_HEAD: Drawing = [
  createPetalRing('#C21F47', { count: 6, length: 13, width: 13 }),
  createPetalRing('#E93D62', { count: 5, length: 10, width: 11, firstDeg: 30 }),
  createStroke('#A5163B', 1.3, 'M0 0Q3-1 1-3Q-4-4-4 1Q-2 6 4 4Q8 0 5-5'),
];

export const FOXGLOVE_HEAD: Drawing = [
  createStroke(LEAF_COLORS.deep, 2, 'M0 0V-52'),
  createFill(
    '#B9D98C',
    traceDots(
      [
        [0, -54],
        [-2, -50],
        [2, -47],
      ],
      2.2,
    ),
  ),
  ...spreadValues(1, 0.45, 8).flatMap((size, index) => {
    const base: Point = [0, -9 - index * 5.4];
    const angleDeg = index % 2 === 0 ? 138 : -138;
    return [
      createFill(
        index % 2 === 0 ? '#DE5FAE' : '#EE82C3',
        tracePetal(base, angleDeg, 20 * size, 11 * size),
      ),
      createFill(
        '#FDE3F1',
        traceEllipse(
          movePoint(base, angleDeg, 16.5 * size),
          3.6 * size,
          2.2 * size,
          angleDeg,
        ),
      ),
    ];
  }),
];

export function createBulrushHead(color: string): Drawing {
  return [
    createStroke('#C9B274', 1.4, 'M0-20V-31'),
    createStroke(color, 8, 'M0-3V-20'),
    createStroke(lightenColor(color, 0.25), 2, 'M-1.6-6V-19'),
  ];
}

export const BIRD_OF_PARADISE_HEAD: Drawing = [
  createFill(
    '#F2711C',
    traceLeaf([1, -3], -32, 22, 6),
    traceLeaf([3, -3], 16, 25, 6),
  ),
  createFill('#FFA726', traceLeaf([2, -3], -8, 27, 6.5)),
  createFill('#3B55D1', traceLeaf([4, -3], 46, 22, 4)),
  createFill('#3E8F72', 'M-3 2Q-3-6 5-6L29-6Q14 3-3 2Z'),
  createStroke('#D8456B', 1.6, 'M0-5L27-6'),
];

export const SNOWDROP_HEAD: Drawing = [
  createFill('#CFDDE6', tracePetal([0, 3], 180, 15, 8)),
  createFill(
    IVORY_COLOR,
    traceLeaf([0, 3], 150, 22, 9),
    traceLeaf([0, 3], -150, 22, 9),
    traceLeaf([0, 3], 180, 23, 6),
  ),
  createFill(LEAF_COLORS.fresh, traceEllipse([0, 2.5], 3.2, 4)),
];

export const BLUEBELL_HEAD: Drawing = [
  createFill(
    '#4D63D8',
    'M0 0C6 0 4 8 7.5 13L3 11.5L0 14.5L-3 11.5L-7.5 13C-4 8-6 0 0 0Z',
  ),
  createStroke('#94A6F5', 1.6, 'M-1.4 3L-2 9'),
];

export const BLEEDING_HEART_HEAD: Drawing = [
  createFill(IVORY_COLOR, tracePetal([0, 12], 180, 9, 4.5)),
  createFill(
    '#EF4F8E',
    'M0 4C3-1 9 2 7.5 7.5C6.5 11 2 13 0 15C-2 13-6.5 11-7.5 7.5C-9 2-3-1 0 4Z',
  ),
  createFill('#FBA5C6', traceEllipse([-3.8, 5.5], 1.7)),
];

export const ORCHID_HEAD: Drawing = [
  createPetalRing('#D67AD6', { count: 3, length: 12.5, width: 8 }),
  createFill(
    '#F3B5EE',
    tracePetal(ORIGIN, -78, 13, 13),
    tracePetal(ORIGIN, 78, 13, 13),
  ),
  createFill('#A3228A', tracePetal([0, -1], 180, 8, 6)),
  createFill(POLLEN_COLOR, traceEllipse(ORIGIN, 1.8)),
];

export const STRAWBERRY_FRUIT: Drawing = [
  createFill('#EA3440', 'M0-6C10-8 10 3 0 11C-10 3-10-8 0-6Z'),
  createFill(
    '#FFE19A',
    traceDots(
      [
        [-3.5, -1],
        [0.5, 0],
        [4, -1],
        [-2, 3.5],
        [2, 4],
        [0, 7.5],
      ],
      0.7,
    ),
  ),
  createFill(
    LEAF_COLORS.lime,
    ...[-105, -150, 150, 105].map(angleDeg =>
      traceLeaf([0, -7], angleDeg, 7, 3),
    ),
  ),
];
