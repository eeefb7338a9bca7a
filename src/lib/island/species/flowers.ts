import { createGroup } from '../../art/drawing';
import {
  createArchingFlower,
  createUprightFlower,
} from '../../art/plants/flowerForms';
import * as heads from '../../art/plants/flowerHeads';
import {
  createCrown,
  createLeafFan,
  createPalmateLeaves,
  createTrefoils,
  createVeinedLeaf,
} from '../../art/plants/foliage';
import { IVORY_COLOR, LEAF_COLORS } from '../../art/plants/plantModel';
import type { SpeciesDefinition } from './speciesDefinition';

export const FLOWERS = {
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
      head: heads.createGlobe('#EE86B4', 10, 20),
      bud: heads.createGlobe('#D9A3C0', 5, 9),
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
      bud: heads.createBud(IVORY_COLOR),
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
      bud: heads.createBud('#FFD83D'),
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
        { x: -30, y: -34, head: heads.createBud('#F4483A') },
      ],
      head: heads.POPPY_HEAD,
      bud: [createGroup({ rotationDeg: 130 }, ...heads.createBud('#F4483A'))],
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
  lavender: {
    priceRays: 30,
    premium: false,
    stageHours: [6, 30, 60],
    model: createUprightFlower({
      leafColor: LEAF_COLORS.sage,
      accentColor: '#8F6BDB',
      stemWidth: 1.5,
      stems: [
        { x: -31, y: -30 },
        { x: 31, y: -30 },
        { x: -23, y: -43 },
        { x: 23, y: -43 },
        { x: -11, y: -52 },
        { x: 11, y: -52 },
        { x: 0, y: -56 },
      ],
      head: heads.createSpike('#8F6BDB', 22, 7.5),
      bud: heads.createSpike('#A59BCB', 14, 5.5),
      createLeaves: color =>
        createLeafFan(color, {
          count: 11,
          spreadDeg: 70,
          length: 30,
          width: 4,
        }),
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
        { x: -18, y: -28, head: heads.createSpike('#F58A9B', 36, 17) },
        { x: 19, y: -26, head: heads.createSpike('#F7C948', 32, 16) },
        { x: 0, y: -38 },
      ],
      head: heads.createSpike('#4F7BE8', 48, 20),
      bud: heads.createSpike('#7FA3CF', 26, 11),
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
  sunflower: {
    priceRays: 45,
    premium: false,
    stageHours: [6, 40, 96],
    model: createUprightFlower({
      sizeClass: 'medium',
      leafColor: LEAF_COLORS.fresh,
      accentColor: '#FFC531',
      stemWidth: 4.5,
      stems: [{ x: 1, y: -66 }],
      head: heads.SUNFLOWER_HEAD,
      bud: [createGroup({ scale: 1.5 }, ...heads.createBud('#FFC531'))],
      createLeaves: color => [
        ...createVeinedLeaf(LEAF_COLORS.deep, [0, -12], -66, 33, 18),
        ...createVeinedLeaf(color, [1, -22], 66, 33, 18),
      ],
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
      bud: heads.createSpike('#D9A3C0', 34, 9),
      createLeaves: color =>
        createLeafFan(color, {
          count: 4,
          spreadDeg: 76,
          length: 38,
          width: 15,
        }),
    }),
  },
  rose: {
    priceRays: 70,
    premium: false,
    stageHours: [10, 56, 120],
    model: createUprightFlower({
      sizeClass: 'medium',
      leafColor: LEAF_COLORS.deep,
      accentColor: '#E93D62',
      stems: [
        { x: 2, y: -70 },
        { x: -23, y: -52, scale: 0.9 },
        { x: 24, y: -49, scale: 0.9 },
        { x: -3, y: -36, scale: 0.85 },
      ],
      head: heads.ROSE_HEAD,
      createLeaves: color => [
        ...createCrown(color, [
          [0, -48, 19],
          [-16, -32, 17],
          [16, -31, 17],
        ]),
        ...[-100, -55, 55, 100].flatMap(angleDeg =>
          createVeinedLeaf(
            LEAF_COLORS.fresh,
            [angleDeg / 6, -24],
            angleDeg,
            20,
            10,
          ),
        ),
      ],
    }),
  },
  bleedingHeart: {
    priceRays: 42,
    premium: true,
    stageHours: [6, 32, 72],
    model: createArchingFlower({
      leafColor: LEAF_COLORS.fresh,
      accentColor: '#EF4F8E',
      arcs: [
        [
          [-16, 0],
          [-46, -112],
          [40, -68],
        ],
      ],
      headCount: 4,
      firstHeadFraction: 0.66,
      head: [createGroup({ scale: 1.2 }, ...heads.BLEEDING_HEART_HEAD)],
      createLeaves: color =>
        createPalmateLeaves(
          color,
          [
            [-24, -16],
            [16, -14],
            [-2, -22],
            [-6, -7],
          ],
          17,
        ),
    }),
  },
  orchid: {
    priceRays: 62,
    premium: true,
    stageHours: [12, 60, 132],
    model: createArchingFlower({
      leafColor: LEAF_COLORS.deep,
      accentColor: '#D67AD6',
      arcs: [
        [
          [2, 0],
          [30, -108],
          [-32, -66],
        ],
      ],
      headCount: 4,
      firstHeadFraction: 0.42,
      head: heads.ORCHID_HEAD,
      createLeaves: color =>
        createLeafFan(color, {
          count: 4,
          spreadDeg: 84,
          length: 40,
          width: 15,
        }).map(leaves => createGroup({ y: -2, scale: 0.9 }, leaves)),
    }),
  },
  birdOfParadise: {
    priceRays: 90,
    premium: true,
    stageHours: [12, 72, 150],
    model: createUprightFlower({
      sizeClass: 'medium',
      sproutForm: 'blades',
      leafColor: LEAF_COLORS.deep,
      accentColor: '#FF9430',
      stems: [
        { x: 7, y: -63 },
        { x: -14, y: -46, scale: 0.85, isMirrored: true },
      ],
      head: heads.BIRD_OF_PARADISE_HEAD,
      bud: heads.BIRD_OF_PARADISE_HEAD.slice(-2),
      createLeaves: color =>
        [-52, 56, 24].flatMap(angleDeg =>
          createVeinedLeaf(
            color,
            [angleDeg / 14, -1],
            angleDeg,
            54 - Math.abs(angleDeg) / 4,
            15,
          ),
        ),
    }),
  },
} satisfies Record<string, SpeciesDefinition>;
