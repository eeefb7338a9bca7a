import {
  createArchingFlower,
  createUprightFlower,
} from '../../art/plants/flowerForms';
import * as heads from '../../art/plants/flowerHeads';
import {
  createBud,
  createCup,
  createGlobe,
} from '../../art/plants/flowerParts';
import { createLeafFan } from '../../art/plants/foliage';
import { IVORY_COLOR, LEAF_COLORS } from '../../art/plants/plantModel';
import type { SpeciesDefinition } from './speciesDefinition';

export const BULBS = {
  crocus: {
    priceRays: 12,
    premium: false,
    stageHours: [2, 12, 26],
    model: createUprightFlower({
      sproutForm: 'blades',
      leafColor: LEAF_COLORS.deep,
      accentColor: '#9C72E3',
      stems: [
        { x: 0, y: -32, scale: 1.1 },
        { x: -18, y: -14, scale: 0.85 },
        { x: 18, y: -12, scale: 0.85 },
      ],
      head: heads.CROCUS_HEAD,
      createLeaves: color =>
        createLeafFan(color, { count: 8, spreadDeg: 70, length: 42, width: 3 }),
    }),
  },
  snowdrop: {
    priceRays: 14,
    premium: false,
    stageHours: [3, 12, 30],
    model: createArchingFlower({
      sproutForm: 'blades',
      leafColor: LEAF_COLORS.sage,
      accentColor: '#7FB2DD',
      arcs: [
        [
          [2, 0],
          [0, -104],
          [24, -70],
        ],
        [
          [-2, 0],
          [-6, -82],
          [-26, -52],
        ],
      ],
      headCount: 1,
      firstHeadFraction: 1,
      head: heads.SNOWDROP_HEAD,
      bud: createBud(IVORY_COLOR),
      createLeaves: color =>
        createLeafFan(color, { count: 4, spreadDeg: 26, length: 40, width: 6 }),
    }),
  },
  tulip: {
    priceRays: 15,
    premium: false,
    stageHours: [3, 16, 36],
    model: createUprightFlower({
      sproutForm: 'blades',
      leafColor: LEAF_COLORS.fresh,
      accentColor: '#F0506A',
      stemWidth: 3,
      stems: [
        { x: 12, y: -57 },
        { x: -17, y: -43, scale: 0.9, head: createCup('#FB8FB0') },
      ],
      head: createCup('#F0455A'),
      createLeaves: color =>
        createLeafFan(color, {
          count: 2,
          spreadDeg: 27,
          length: 48,
          width: 15,
        }),
    }),
  },
  daffodil: {
    priceRays: 18,
    premium: false,
    stageHours: [4, 18, 40],
    model: createUprightFlower({
      sproutForm: 'blades',
      leafColor: LEAF_COLORS.deep,
      accentColor: '#F6C92C',
      stems: [
        { x: 14, y: -66 },
        { x: -19, y: -48, scale: 0.9, isMirrored: true },
      ],
      head: heads.DAFFODIL_HEAD,
      createLeaves: color =>
        createLeafFan(color, {
          count: 5,
          spreadDeg: 26,
          length: 48,
          width: 5.5,
        }),
    }),
  },
  bluebell: {
    priceRays: 22,
    premium: false,
    stageHours: [4, 22, 48],
    model: createArchingFlower({
      sproutForm: 'blades',
      leafColor: LEAF_COLORS.fresh,
      accentColor: '#4D63D8',
      arcs: [
        [
          [2, 0],
          [-6, -108],
          [36, -68],
        ],
        [
          [-3, 0],
          [-4, -78],
          [-38, -46],
        ],
      ],
      headCount: 3,
      firstHeadFraction: 0.58,
      head: heads.BLUEBELL_HEAD,
      createLeaves: color =>
        createLeafFan(color, { count: 6, spreadDeg: 62, length: 36, width: 6 }),
    }),
  },
  allium: {
    priceRays: 32,
    premium: false,
    stageHours: [5, 30, 68],
    model: createUprightFlower({
      sizeClass: 'medium',
      sproutForm: 'blades',
      leafColor: LEAF_COLORS.sage,
      accentColor: '#B455CF',
      stemWidth: 2.2,
      stems: [
        { x: -10, y: -72 },
        { x: 19, y: -48, scale: 0.75 },
      ],
      head: createGlobe('#B455CF', 17, 60),
      bud: createGlobe('#B58BC0', 8, 16),
      createLeaves: color =>
        createLeafFan(color, { count: 4, spreadDeg: 68, length: 32, width: 7 }),
    }),
  },
  iris: {
    priceRays: 50,
    premium: false,
    stageHours: [8, 40, 84],
    model: createUprightFlower({
      sizeClass: 'medium',
      sproutForm: 'blades',
      leafColor: LEAF_COLORS.deep,
      accentColor: '#5F6CE0',
      stems: [
        { x: -7, y: -68 },
        { x: 22, y: -46, scale: 0.75 },
      ],
      head: heads.IRIS_HEAD,
      createLeaves: color =>
        createLeafFan(color, { count: 5, spreadDeg: 30, length: 52, width: 8 }),
    }),
  },
} satisfies Record<string, SpeciesDefinition>;
