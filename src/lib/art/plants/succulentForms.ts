import { darkenColor, lightenColor } from '../colors';
import {
  addReflection,
  createFill,
  createGroup,
  createStroke,
  type Drawing,
} from '../drawing';
import { scatterPoints, traceDots, traceEllipse } from '../paths';
import { createBlossom, createCup, createSpike } from './flowerParts';
import { repeatDrawing } from './foliage';
import { IVORY_COLOR } from './plantModel';

export function createAloeLeaves(color: string): Drawing {
  const createLeaf = (tone: string): Drawing => [
    createFill(tone, 'M-7 0Q-8-24 3-52Q3-24 7 0Q0 4-7 0Z'),
    createFill(
      lightenColor(tone, 0.6),
      traceDots(
        [
          [-2, -14],
          [1.5, -20],
          [-2, -26],
          [0.5, -32],
        ],
        0.9,
      ),
    ),
  ];
  return [
    createGroup({ y: -2 }, ...createLeaf(color)),
    ...[
      [-22, 0.4, 1],
      [-46, 0, 0.95],
      [-72, 0.3, 0.8],
    ].map(([rotationDeg, darkness, scale]) =>
      addReflection(
        createGroup(
          { x: -2, y: -3, rotationDeg, scale },
          ...createLeaf(darkenColor(color, darkness)),
        ),
      ),
    ),
    addReflection(
      createGroup(
        { x: -2, y: 1, rotationDeg: -20, scale: 0.6 },
        ...createLeaf(lightenColor(color, 0.22)),
      ),
    ),
  ];
}

export const ALOE_FLOWER: Drawing = [
  createStroke('#8A9A55', 2, 'M3-30Q8-48 8-64M6-46Q-4-50-9-58'),
  createGroup({ x: 8, y: -64 }, ...createSpike('#FF7438', 22, 13)),
  createGroup(
    { x: -9, y: -58, rotationDeg: -18 },
    ...createSpike('#FF7438', 15, 10),
  ),
];

export function createCactusPads(color: string): Drawing {
  const pads = [
    { x: -20, y: -41, rotationDeg: -36, scale: 0.82 },
    { x: 12, y: -66, rotationDeg: -14, scale: 0.56 },
    { x: 18, y: -44, rotationDeg: 28, scale: 0.8 },
    { x: 34, y: -30, rotationDeg: 100, scale: 0.46 },
    { x: 0, y: -18, scale: 1 },
  ];
  return pads.map(placement =>
    createGroup(
      placement,
      createFill(darkenColor(color), traceEllipse([0, 0], 16, 20)),
      createFill(color, traceEllipse([-1.5, -1], 14, 18.5)),
      createFill('#F4F3C6', traceDots(scatterPoints([-1, 0], 9, 11, 15), 1.1)),
    ),
  );
}

export const CACTUS_FLOWERS: Drawing = repeatDrawing(
  createCup('#FF5E9A'),
  [
    [-30, -53],
    [9, -76],
    [29, -55],
    [-17, -55],
  ],
  0.5,
);

export function createCactusColumns(color: string): Drawing {
  const columns = 'M0-20V-74M0-30H-11Q-22-30-22-41V-54M0-40H11Q22-40 22-51V-64';
  return [
    createStroke(darkenColor(color), 13, columns),
    createFill(darkenColor(color), 'M-9 1V-74C-9-86 9-86 9-74V1Q0 4-9 1Z'),
    createGroup(
      { x: -1.5, y: -1 },
      createStroke(color, 9, columns),
      createFill(color, 'M-7 2V-73C-7-84 7-84 7-73V3Z'),
    ),
    createStroke(
      lightenColor(color, 0.4),
      1,
      'M-4-3V-74M2-3V-76M-23-42V-55M21-52V-65',
    ),
  ];
}

export const SAGUARO_FLOWERS: Drawing = repeatDrawing(
  createBlossom(IVORY_COLOR, 7),
  [
    [-4, -83],
    [6, -81],
    [-23, -61],
    [23, -71],
  ],
);
