import { createGroup } from '../../art/drawing';
import {
  createArchingFlower,
  createUprightFlower,
} from '../../art/plants/flowerForms';
import * as heads from '../../art/plants/flowerHeads';
import { createBud, createSpike } from '../../art/plants/flowerParts';
import {
  createCrown,
  createLeafFan,
  createPalmateLeaves,
  createVeinedLeaf,
} from '../../art/plants/foliage';
import { LEAF_COLORS } from '../../art/plants/plantModel';
import type { SpeciesDefinition } from './speciesDefinition';

export const GARDEN_FLOWERS = {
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
      head: createSpike('#8F6BDB', 22, 7.5),
      bud: createSpike('#A59BCB', 14, 5.5),
      createLeaves: color =>
        createLeafFan(color, {
          count: 11,
          spreadDeg: 70,
          length: 30,
          width: 4,
        }),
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
      bud: [createGroup({ scale: 1.5 }, ...createBud('#FFC531'))],
      createLeaves: color => [
        ...createVeinedLeaf(LEAF_COLORS.deep, [0, -12], -66, 33, 18),
        ...createVeinedLeaf(color, [1, -22], 66, 33, 18),
      ],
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
