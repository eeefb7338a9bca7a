import type { Stage } from '../../island/plant';
import { darkenColor, INK, lightenColor } from '../colors';
import {
  createFill,
  createGroup,
  createStroke,
  setOpacity,
  type Drawing,
} from '../drawing';
import { traceDots, traceEllipse, traceLeaf } from '../paths';
import { createLeafFan, createVeinedLeaf } from './foliage';
import { BARK_COLOR, IVORY_COLOR, type PlantModel } from './plantModel';

const MOUND: Drawing = [
  createFill('#7A4E35', 'M-21 2Q-12-13 0-13Q12-13 21 2Q0 9-21 2Z'),
  createFill('#9A6846', 'M-16-3Q-9-13 0-13Q7-13 12-8Q-2-2-16-3Z'),
  createFill(
    '#BC8C62',
    traceDots(
      [
        [-8, 1],
        [6, 2],
        [12, -1],
      ],
      1.2,
    ),
  ),
];

const SEED: Drawing = [
  createFill('#E2B877', traceLeaf([-2, -6], 14, 21, 13)),
  createFill('#F8E0AE', traceLeaf([-2.5, -9], 8, 15, 6)),
];

export const PLANT_SHADOW: Drawing = [
  setOpacity(0.13, createFill(INK, traceEllipse([0, 0], 27, 5.5))),
];

function createMarker(accentColor: string): Drawing {
  return [
    createGroup(
      { x: 20, y: 1, rotationDeg: 12 },
      createStroke('#D9B584', 2.6, 'M0 0V-18'),
      createStroke(IVORY_COLOR, 5, 'M-5-29H5V-21H-5Z'),
      createFill(accentColor, traceEllipse([0, -25], 4.4)),
    ),
  ];
}

function createSprout({
  sproutForm,
  leafColor,
  createDrawing,
}: PlantModel): Drawing {
  const youngColor = lightenColor(leafColor, 0.15);
  switch (sproutForm) {
    case 'leaves':
      return [
        createStroke(leafColor, 3, 'M0-6Q-2-18 0-26'),
        ...createVeinedLeaf(
          darkenColor(leafColor, 0.15),
          [0, -24],
          -62,
          22,
          13,
        ),
        ...createVeinedLeaf(youngColor, [0, -26], 48, 25, 14),
      ];
    case 'blades':
      return createLeafFan(youngColor, {
        count: 3,
        spreadDeg: 18,
        length: 44,
        width: 8,
      });
    case 'sapling':
      return [
        createStroke(BARK_COLOR, 3, 'M0-6Q-2-24 0-40'),
        ...createVeinedLeaf(darkenColor(leafColor, 0.2), [-1, -20], -68, 17, 9),
        ...createVeinedLeaf(leafColor, [-1, -27], 64, 18, 9),
        ...createVeinedLeaf(leafColor, [-1, -34], -48, 15, 8),
        ...createVeinedLeaf(youngColor, [0, -39], 16, 16, 9),
      ];
    case 'miniature':
      return [createGroup({ y: -8, scale: 0.45 }, ...createDrawing(false))];
  }
}

export function createPlantDrawing(model: PlantModel, stage: Stage): Drawing {
  switch (stage) {
    case 'seed':
      return [...createMarker(model.accentColor), ...MOUND, ...SEED];
    case 'sprout':
      return [
        ...createMarker(model.accentColor),
        ...createSprout(model),
        ...MOUND,
      ];
    case 'grown':
    case 'blooming':
      return model.createDrawing(stage === 'blooming');
  }
}
