import { createGroup } from '../../art/drawing';
import { createUprightFlower } from '../../art/plants/flowerForms';
import * as heads from '../../art/plants/flowerHeads';
import {
  createBud,
  createGlobe,
  createSpike,
} from '../../art/plants/flowerParts';
import {
  createLeafFan,
  createPalmateLeaves,
  createTrefoils,
} from '../../art/plants/foliage';
import { IVORY_COLOR, LEAF_COLORS } from '../../art/plants/plantModel';
import type { SpeciesDefinition } from './speciesDefinition';

export const WILDFLOWERS = {
  clover: {
    priceRays: 5,
    premium: false,
    stageHours: [1, 6, 16],
    model: createUprightFlower({
      leafColor: LEAF_COLORS.fresh,
      accentColor: '#EE86B4',
      stems: [
        { x: -13, y: -58 },
        { x: 17, y: -50, scale: 0.85 },
      ],
      head: createGlobe('#EE86B4', 10, 20),
      bud: createGlobe('#D9A3C0', 5, 9),
      createLeaves: color =>
        createTrefoils(
          color,
          [
            [-27, -30],
            [2, -33],
            [29, -25],
            [-16, -12],
            [14, -11],
          ],
          7.5,
        ),
    }),
  },
  daisy: {
    priceRays: 10,
    premium: false,
    stageHours: [2, 10, 24],
    model: createUprightFlower({
      leafColor: LEAF_COLORS.fresh,
      accentColor: '#7CC6A4',
      stems: [
        { x: 0, y: -66 },
        { x: -26, y: -42, scale: 0.85 },
        { x: 26, y: -37, scale: 0.8 },
      ],
      head: heads.DAISY_HEAD,
      bud: createBud(IVORY_COLOR),
      createLeaves: color =>
        createLeafFan(color, {
          count: 5,
          spreadDeg: 72,
          length: 30,
          width: 11,
        }),
    }),
  },
  dandelion: {
    priceRays: 8,
    premium: false,
    stageHours: [2, 8, 20],
    model: createUprightFlower({
      leafColor: LEAF_COLORS.lime,
      accentColor: '#6FB7E0',
      stems: [
        { x: 12, y: -66, head: heads.DANDELION_SEED_HEAD },
        { x: -20, y: -42 },
      ],
      head: heads.DANDELION_HEAD,
      bud: createBud('#FFD83D'),
      createLeaves: color =>
        createLeafFan(color, { count: 8, spreadDeg: 86, length: 40, width: 6 }),
    }),
  },
  poppy: {
    priceRays: 20,
    premium: false,
    stageHours: [4, 20, 44],
    model: createUprightFlower({
      leafColor: LEAF_COLORS.sage,
      accentColor: '#F4483A',
      stemWidth: 1.8,
      stems: [
        { x: -14, y: -68 },
        { x: 22, y: -48, scale: 0.9 },
        { x: -30, y: -34, head: createBud('#F4483A') },
      ],
      head: heads.POPPY_HEAD,
      bud: [createGroup({ rotationDeg: 130 }, ...createBud('#F4483A'))],
      createLeaves: color =>
        createPalmateLeaves(
          color,
          [
            [-11, -10],
            [11, -8],
          ],
          16,
        ),
    }),
  },
  bulrush: {
    priceRays: 35,
    premium: false,
    stageHours: [5, 28, 64],
    model: createUprightFlower({
      sizeClass: 'medium',
      sproutForm: 'blades',
      leafColor: LEAF_COLORS.lime,
      accentColor: '#B98A58',
      stemWidth: 2,
      stems: [
        { x: 0, y: -59 },
        { x: -16, y: -46 },
        { x: 17, y: -40 },
      ],
      head: heads.createBulrushHead('#7C4A2B'),
      bud: heads.createBulrushHead('#8A8F3C'),
      createLeaves: color =>
        createLeafFan(color, {
          count: 6,
          spreadDeg: 28,
          length: 66,
          width: 4.5,
        }),
    }),
  },
  lupin: {
    priceRays: 40,
    premium: false,
    stageHours: [6, 36, 80],
    model: createUprightFlower({
      sizeClass: 'medium',
      leafColor: LEAF_COLORS.deep,
      accentColor: '#4F7BE8',
      stems: [
        { x: -18, y: -28, head: createSpike('#F58A9B', 36, 17) },
        { x: 19, y: -26, head: createSpike('#F7C948', 32, 16) },
        { x: 0, y: -38 },
      ],
      head: createSpike('#4F7BE8', 48, 20),
      bud: createSpike('#7FA3CF', 26, 11),
      createLeaves: color =>
        createPalmateLeaves(
          color,
          [
            [-25, -12],
            [24, -11],
            [0, -14],
          ],
          15,
        ),
    }),
  },
  foxglove: {
    priceRays: 48,
    premium: false,
    stageHours: [8, 44, 90],
    model: createUprightFlower({
      sizeClass: 'medium',
      leafColor: LEAF_COLORS.deep,
      accentColor: '#DE5FAE',
      stems: [
        { x: 20, y: -24, scale: 0.7 },
        { x: -6, y: -34 },
      ],
      head: heads.FOXGLOVE_HEAD,
      bud: createSpike('#D9A3C0', 34, 9),
      createLeaves: color =>
        createLeafFan(color, {
          count: 4,
          spreadDeg: 76,
          length: 38,
          width: 15,
        }),
    }),
  },
} satisfies Record<string, SpeciesDefinition>;
