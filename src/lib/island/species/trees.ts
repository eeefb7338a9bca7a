import { createFill, createStroke } from '../../art/drawing';
import { scatterPoints, traceLeaf } from '../../art/paths';
import {
  createBlossom,
  createFruit,
  createPetalRing,
} from '../../art/plants/flowerParts';
import { BARK_COLOR, LEAF_COLORS } from '../../art/plants/plantModel';
import {
  createBroadleafTree,
  createConifer,
  createPalm,
  createWillow,
  createWisteria,
} from '../../art/plants/treeForms';
import { TRUNKS } from '../../art/plants/trunks';
import type { SpeciesDefinition } from './speciesDefinition';

export const TREES = {
  birch: {
    priceRays: 100,
    premium: false,
    stageHours: [12, 72, 144],
    model: createBroadleafTree({
      leafColor: '#7DB83C',
      bloomColor: '#E3CB43',
      accentColor: '#74B9D8',
      trunk: TRUNKS.birch,
      lobes: [
        [-7, -78, 13],
        [-16, -62, 13],
        [2, -64, 13],
        [18, -49, 12],
        [-19, -45, 9],
        [23, -36, 7],
      ],
      ornament: [createStroke('#A9772F', 2.2, 'M0 0V7')],
      ornamentPoints: [
        [-24, -54],
        [3, -55],
        [-21, -38],
        [27, -31],
        [-4, -72],
      ],
    }),
  },
  spruce: {
    priceRays: 120,
    premium: false,
    stageHours: [18, 90, 180],
    model: createConifer('#2F8A62'),
  },
  apple: {
    priceRays: 140,
    premium: false,
    stageHours: [16, 84, 168],
    model: createBroadleafTree({
      leafColor: '#5DB04E',
      accentColor: '#E8443C',
      trunk: TRUNKS.forked,
      lobes: [
        [0, -68, 20],
        [-20, -52, 18],
        [20, -52, 18],
        [0, -50, 16],
      ],
      ornament: [
        createStroke(BARK_COLOR, 1.2, 'M0-3L1-7'),
        ...createFruit('#E8443C', 4.8, 4.5),
      ],
      ornamentPoints: scatterPoints([0, -57], 7, 29, 21),
    }),
  },
  oak: {
    priceRays: 160,
    premium: false,
    stageHours: [24, 120, 240],
    model: createBroadleafTree({
      leafColor: '#468F43',
      accentColor: '#C7954D',
      trunk: TRUNKS.massive,
      lobes: [
        [-13, -70, 18],
        [14, -71, 18],
        [-31, -50, 16],
        [31, -51, 16],
        [-10, -51, 15],
        [11, -52, 15],
      ],
      ornament: [
        ...createFruit('#E0AC5C', 3.2, 4.6),
        createFill('#6E4527', 'M-4.200-1C-4-7 4-7 4.200-1Z'),
      ],
      ornamentPoints: scatterPoints([0, -56], 7, 38, 19),
    }),
  },
  lemon: {
    priceRays: 130,
    premium: true,
    stageHours: [14, 80, 160],
    model: createBroadleafTree({
      leafColor: LEAF_COLORS.deep,
      accentColor: '#FFD93B',
      trunk: [
        ...TRUNKS.straight,
        createFill('#C9683F', 'M-12-15H12L9 2H-9Z'),
        createStroke('#E08557', 5, 'M-12-16H12'),
      ],
      lobes: [[0, -63, 27]],
      ornament: [createFill('#FFDD3F', traceLeaf([0, 6], 0, 13, 8.5))],
      ornamentPoints: scatterPoints([0, -62], 6, 20),
    }),
  },
  palm: {
    priceRays: 150,
    premium: true,
    stageHours: [18, 96, 190],
    model: createPalm('#3FA65A'),
  },
  maple: {
    priceRays: 165,
    premium: true,
    stageHours: [20, 104, 204],
    model: createBroadleafTree({
      leafColor: '#B9893F',
      bloomColor: '#E2472F',
      accentColor: '#E2572F',
      trunk: TRUNKS.leaning,
      lobes: [
        [2, -78, 11],
        [-10, -73, 9],
        [14, -73, 9],
        [-26, -52, 11],
        [-38, -47, 8],
        [-15, -50, 8],
        [27, -50, 11],
        [39, -44, 8],
        [16, -47, 7],
      ],
      ornament: [
        createPetalRing('#FF9A3D', {
          count: 5,
          length: 5.5,
          width: 2.6,
          isPointed: true,
        }),
      ],
      ornamentPoints: [
        [-6, -76],
        [11, -77],
        [-29, -52],
        [29, -50],
        [-24, -24],
        [25, -14],
      ],
    }),
  },
  wisteria: {
    priceRays: 170,
    premium: true,
    stageHours: [16, 92, 196],
    model: createWisteria(LEAF_COLORS.fresh, '#A07CE8'),
  },
  cherry: {
    priceRays: 180,
    premium: true,
    stageHours: [20, 108, 216],
    model: createBroadleafTree({
      leafColor: '#62AB5C',
      bloomColor: '#FBB1CB',
      accentColor: '#F58FB4',
      trunk: TRUNKS.leaning,
      lobes: [
        [-2, -73, 17],
        [-22, -62, 16],
        [21, -64, 16],
        [-34, -47, 12],
        [34, -49, 12],
        [2, -55, 13],
      ],
      ornament: createBlossom('#FFF3F6', 4),
      ornamentPoints: [
        ...scatterPoints([0, -62], 8, 35, 19),
        [-22, -22],
        [26, -27],
      ],
    }),
  },
  willow: {
    priceRays: 200,
    premium: true,
    stageHours: [12, 112, 228],
    model: createWillow('#69A845'),
  },
} satisfies Record<string, SpeciesDefinition>;
