/** The small things on and under the island. Each stands on its origin. */
import { darkenColor, lightenColor } from '../colors';
import {
  createFill,
  createGroup,
  createStroke,
  type Drawing,
} from '../drawing';
import {
  spreadValues,
  traceDots,
  traceEllipse,
  traceLeaf,
  traceLine,
} from '../paths';
import type { IslandPalette } from './islandPalettes';

const WOOD_COLOR = '#8A5A3B';
const PALE_WOOD_COLOR = '#FBF0DC';
export const LAMP_COLOR = '#FFDF8A';

export function createBoulders({ stone }: IslandPalette): Drawing {
  return [
    createFill(
      darkenColor(stone, 0.4),
      'M-9 0Q-10-9-2-11Q7-12 8 0Q0 3-9 0Z',
      'M5 2Q5-4 10-4Q15-4 14 2Q10 4 5 2Z',
    ),
    createFill(
      stone,
      'M-9-2Q-9-9-2-11Q4-11.5 6-6Q-2-6-9-2Z',
      'M5 0Q6-4 10-4Q13-4 13.5-1Z',
    ),
  ];
}

export const MUSHROOM: Drawing = [
  createStroke(PALE_WOOD_COLOR, 2.6, 'M0 0V-4'),
  createFill('#E85648', 'M-5.5-4C-5-11 5-11 5.5-4Z'),
  createFill(
    PALE_WOOD_COLOR,
    traceDots(
      [
        [-2, -6.5],
        [2, -6],
      ],
      0.9,
    ),
  ),
];

export function createFence(width: number, rise: number): Drawing {
  const posts = spreadValues(0, 1, Math.round(width / 9) + 1).map(fraction =>
    traceLine(
      [width * fraction, -rise * fraction],
      [width * fraction, -rise * fraction - 12],
    ),
  );
  return [
    createStroke(
      '#D9C3A0',
      1.8,
      ...[-3.5, -8.5].map(y => traceLine([0, y], [width, y - rise])),
    ),
    createStroke(PALE_WOOD_COLOR, 3, ...posts),
  ];
}

export function createSteps({ stone }: IslandPalette): Drawing {
  return [14, 9, 4].flatMap(y => {
    const halfWidth = 6 + y * 0.25;
    return [
      createStroke(
        darkenColor(stone, 0.45),
        5,
        traceLine([-halfWidth, y + 2], [halfWidth, y + 2]),
      ),
      createStroke(
        lightenColor(stone, 0.5),
        3.6,
        traceLine([-halfWidth, y], [halfWidth, y]),
      ),
    ];
  });
}

export function createDen({ door, stone }: IslandPalette): Drawing {
  return [
    createFill(darkenColor(stone, 0.15), 'M-18 1C-24-42 24-42 18 1Z'),
    createStroke(
      darkenColor(stone, 0.55),
      1,
      'M-18-10H18M-14-22L0-12L14-22M-5-29L0-12L5-29',
    ),
    createFill(door, 'M-13.5 1C-17-34 17-34 13.5 1Z'),
    createStroke(darkenColor(door, 0.4), 0.9, 'M-7 0V-22M0 0V-24M7 0V-22'),
    createFill(darkenColor(door, 0.6), traceEllipse([0, -16], 5)),
    createFill(
      LAMP_COLOR,
      traceEllipse([0, -16], 3.7),
      traceEllipse([9, -8], 1.4),
    ),
    createFill(
      stone,
      traceEllipse([1, 3], 12, 3),
      traceEllipse([9, 10], 6, 2.2),
    ),
  ];
}

export const LAMP_HEIGHT = 25;

export const LAMP_POST: Drawing = [
  createStroke(WOOD_COLOR, 2.2, 'M6 0V-33Q6-37 0-35V-31'),
  createFill(LAMP_COLOR, traceEllipse([0, -LAMP_HEIGHT], 3.8, 4.8)),
  createStroke('#5A3B2B', 2, 'M-2.5-30H2.5M-1.5-20H1.5'),
];

export function createVine(
  { grassEdge }: IslandPalette,
  length: number,
): Drawing {
  const leaves = spreadValues(8, length, Math.round(length / 7)).map(
    (y, index) => traceLeaf([0, y], index % 2 === 0 ? 130 : -130, 8, 4.6),
  );
  return [
    createStroke(
      darkenColor(grassEdge, 0.2),
      1.3,
      traceLine([0, 0], [0, length]),
    ),
    createFill(grassEdge, ...leaves),
  ];
}

export function createCrystals({ crystal }: IslandPalette): Drawing {
  const shard = [
    createFill(darkenColor(crystal, 0.22), 'M-2 0L-4-10L0-15L4-10L2 0Z'),
    createFill(lightenColor(crystal, 0.3), 'M-2 0L-4-10L0-15V0Z'),
  ];
  return [
    createGroup({ x: -2, rotationDeg: -38, scale: 0.65 }, ...shard),
    createGroup({ x: 2, rotationDeg: 40, scale: 0.75 }, ...shard),
    ...shard,
  ];
}

export function createIslet({
  rock,
  grass,
  grassEdge,
}: IslandPalette): Drawing {
  return [
    createFill(rock, 'M-16 1L-11 14L-5 17L0 29L8 16L13 12L16 1Z'),
    createFill(darkenColor(rock, 0.4), 'M3 1L0 29L8 16L13 12L16 1Z'),
    createFill(
      grassEdge,
      traceEllipse([0, 2], 17, 6),
      traceDots(
        [
          [-9, 6],
          [0, 7],
          [8, 6],
        ],
        3.4,
      ),
    ),
    createFill(grass, traceEllipse([0, 0], 17, 5.5)),
  ];
}
