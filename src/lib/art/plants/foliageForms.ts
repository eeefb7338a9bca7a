import { darkenColor, lightenColor } from '../colors';
import {
  addReflection,
  createFill,
  createGroup,
  createStroke,
  type Drawing,
  type Placement,
} from '../drawing';
import {
  spreadValues,
  traceArc,
  traceEllipse,
  traceLeaf,
  traceLine,
  type Point,
} from '../paths';
import { createBud } from './flowerParts';
import { createFrond, repeatDrawing, type Arc } from './foliage';
import { POLLEN_COLOR, type PlantModel } from './plantModel';

interface LeafyPlantOptions extends Omit<PlantModel, 'createDrawing'> {
  createLeaves(leafColor: string): Drawing;
  /** Drawn over the leaves while the plant is blooming. */
  blooms: Drawing;
  /** Drawn over the leaves while it is not. */
  buds?: Drawing;
}

/** A body of leaves or pads that stays the same, with flowers or fruit over it. */
export function createLeafyPlant({
  createLeaves,
  blooms,
  buds = [],
  ...model
}: LeafyPlantOptions): PlantModel {
  return {
    ...model,
    createDrawing: isBlooming => [
      ...createLeaves(model.leafColor),
      ...(isBlooming ? blooms : buds),
    ],
  };
}

export function createFernLeaves(color: string): Drawing {
  const createSide = (tone: string, control: Point, end: Point) =>
    addReflection(...createFrond(tone, [[0, 0], control, end], 12));
  return [
    ...createFrond(
      color,
      [
        [0, 0],
        [-3, -44],
        [3, -78],
      ],
      12,
    ),
    createSide(darkenColor(color), [-8, -54], [-33, -64]),
    createSide(lightenColor(color, 0.12), [-18, -44], [-45, -32]),
    createSide(darkenColor(color, 0.15), [-22, -18], [-42, -5]),
  ];
}

export const FIDDLEHEADS: Drawing = [
  { x: -4, scale: 1.1 },
  { x: 5, scale: 0.8, isMirrored: true },
].map(placement =>
  createGroup(
    placement,
    createStroke(
      '#CDE667',
      3,
      'M0 0C4-20 2-34-2-42C-7-50-17-45-14-38C-12-33-6-36-8-40',
    ),
  ),
);

export function createBambooCanes(color: string): Drawing {
  const createCane = (tone: string, height: number, placement: Placement) => {
    const jointYs = spreadValues(-15, 8 - height, Math.round(height / 17));
    const leaves = jointYs
      .slice(-2)
      .flatMap((y, index) =>
        [48, 82, 116].map(angleDeg =>
          traceLeaf([0, y], index === 0 ? angleDeg : 20 - angleDeg, 21, 4.6),
        ),
      );
    return createGroup(
      placement,
      createStroke(tone, 6.5, traceLine([0, -2], [0, -height])),
      createStroke(
        '#EEF3B8',
        1.6,
        ...jointYs.map(y => traceLine([-3.4, y], [3.4, y])),
      ),
      createFill(darkenColor('#3E9B52', 0.1), ...leaves),
    );
  };
  return [
    createCane(darkenColor(color, 0.2), 64, {
      x: -11,
      rotationDeg: -7,
      isMirrored: true,
    }),
    createCane(darkenColor(color, 0.1), 52, { x: 12, rotationDeg: 8 }),
    createCane(lightenColor(color, 0.1), 82, { rotationDeg: 1 }),
  ];
}

export const BAMBOO_SHOOTS: Drawing = repeatDrawing(
  [
    createFill('#D9B765', 'M-5 1Q-5-10 0-19Q5-10 5 1Z'),
    createStroke('#A67C3D', 1.2, 'M-4-3L3-9M4-3L-2-12'),
  ],
  [
    [-24, 0],
    [24, 1],
    [6, 3],
  ],
);

export function createMonsteraLeaves(color: string): Drawing {
  const half =
    'M0.4 4C-6 12-17 10-20 2L-8-1L-21-2Q-22-7-20-11L-7-8L-19-15Q-17-20-13-23L-5-16L-10-26Q-5-30 0.4-32Z';
  const leaves = [
    {
      x: 2,
      y: -54,
      rotationDeg: 6,
      scale: 1.05,
      tone: darkenColor(color, 0.3),
    },
    { x: -18, y: -28, rotationDeg: -58, scale: 0.9, tone: color },
    {
      x: 19,
      y: -24,
      rotationDeg: 66,
      scale: 0.86,
      tone: lightenColor(color, 0.14),
    },
  ];
  return [
    createStroke(
      color,
      2.6,
      ...leaves.map(({ x, y }) => traceArc([0, 0], [0, y * 0.7], [x, y])),
    ),
    ...leaves.map(({ tone, ...placement }) =>
      createGroup(
        placement,
        addReflection(createFill(tone, half)),
        createStroke(lightenColor(tone, 0.4), 1.2, 'M0 3V-25'),
      ),
    ),
  ];
}

export const MONSTERA_FLOWER: Drawing = [
  createFill('#FBF1CF', traceLeaf([0, -10], 0, 34, 18)),
  createStroke('#EDC55A', 4.5, 'M0-17V-31'),
];

export function createLilyPads(color: string): Drawing {
  const pad = [createFill(color, 'M0 0L9 4.5C-18 10-22-6 0-6C16-6 19 1 14 3Z')];
  return [
    createFill('#B9C4C9', traceEllipse([0, -7], 46, 13)),
    createFill('#62C3DE', traceEllipse([0, -8], 42, 10.5)),
    createStroke(darkenColor(color), 2.6, 'M0-8V-34M-22-8Q-28-24-28-34'),
    createGroup({ x: -22, y: -8 }, ...pad),
    createGroup({ x: 22, y: -7, isMirrored: true }, ...pad),
    createFill(darkenColor(color), 'M-44-39Q-28-24-14-41Z'),
    createFill(lightenColor(color, 0.15), traceEllipse([-29, -40], 15, 4, -4)),
  ];
}

export const LOTUS_FLOWER: Drawing = [
  createFill(
    '#E9609A',
    ...[-88, -42, 0, 42, 88].map(angleDeg =>
      traceLeaf([0, -34], angleDeg, 40 - Math.abs(angleDeg) / 9, 16),
    ),
  ),
  createFill(POLLEN_COLOR, traceEllipse([0, -56], 9, 5)),
  createFill(
    '#F99BC1',
    ...[-62, -26, 26, 62].map(angleDeg =>
      traceLeaf([0, -32], angleDeg, 33, 14),
    ),
  ),
  createFill('#FDD0E2', traceLeaf([0, -31], 0, 26, 15)),
];

export const LOTUS_BUD: Drawing = [
  createGroup({ y: -34, scale: 1.7 }, ...createBud('#F99BC1')),
];

export function createPumpkinVine(color: string): Drawing {
  const vine: Arc = [
    [-40, -6],
    [0, -74],
    [38, -8],
  ];
  const createLeaf = (tone: string): Drawing => [
    createFill(
      tone,
      ...[-85, -42, 0, 42, 85].map(angleDeg =>
        traceLeaf([0, 0], angleDeg, 24 - Math.abs(angleDeg) / 12, 14),
      ),
    ),
    createStroke(lightenColor(tone), 1, 'M0-17V0L-11-12M0 0L11-12'),
  ];
  return [
    createStroke(
      color,
      2,
      traceArc(...vine),
      'M4-42C4-62 22-70 22-60C22-54 14-56 17-62',
    ),
    ...repeatDrawing(createLeaf(darkenColor(color)), [
      [-16, -36],
      [22, -30],
    ]),
    ...repeatDrawing(
      createLeaf(color),
      [
        [-31, -8],
        [33, -4],
      ],
      0.8,
    ),
  ];
}

export function createPumpkin(color: string, scale: number): Drawing {
  return [
    createGroup(
      { y: 2, scale },
      createStroke('#6B6A32', 5, 'M0-36Q0-44 5-46'),
      createFill(
        darkenColor(color, 0.3),
        traceEllipse([-15, -19], 13, 17),
        traceEllipse([15, -19], 13, 17),
      ),
      createFill(
        color,
        traceEllipse([-8, -19], 12, 19),
        traceEllipse([8, -19], 12, 19),
      ),
      createFill(lightenColor(color, 0.2), traceEllipse([0, -18.5], 8, 19)),
    ),
  ];
}
