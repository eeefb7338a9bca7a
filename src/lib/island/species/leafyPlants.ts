import { STRAWBERRY_FRUIT } from '../../art/plants/flowerHeads';
import { createBlossom, createGlobe } from '../../art/plants/flowerParts';
import {
  createCrown,
  createLeafFan,
  createTrefoils,
  repeatDrawing,
} from '../../art/plants/foliage';
import * as forms from '../../art/plants/foliageForms';
import { IVORY_COLOR, LEAF_COLORS } from '../../art/plants/plantModel';
import * as succulents from '../../art/plants/succulentForms';
import type { SpeciesDefinition } from './speciesDefinition';

export const LEAFY_PLANTS = {
  fern: {
    priceRays: 25,
    premium: false,
    stageHours: [5, 24, 56],
    model: forms.createLeafyPlant({
      sizeClass: 'small',
      sproutForm: 'miniature',
      leafColor: '#3C9A55',
      accentColor: '#6DBE6B',
      createLeaves: forms.createFernLeaves,
      blooms: forms.FIDDLEHEADS,
    }),
  },
  strawberry: {
    priceRays: 28,
    premium: false,
    stageHours: [4, 26, 54],
    model: forms.createLeafyPlant({
      sizeClass: 'small',
      sproutForm: 'leaves',
      leafColor: LEAF_COLORS.deep,
      accentColor: '#EA3440',
      createLeaves: color =>
        createTrefoils(
          color,
          [
            [0, -50],
            [-24, -34],
            [24, -35],
            [0, -24],
          ],
          10,
        ),
      buds: repeatDrawing(createBlossom(IVORY_COLOR, 5), [
        [-16, -22],
        [17, -20],
      ]),
      blooms: [
        ...repeatDrawing(
          STRAWBERRY_FRUIT,
          [
            [-27, -13],
            [1, -10],
            [28, -15],
          ],
          1.25,
        ),
        ...repeatDrawing(createBlossom(IVORY_COLOR, 7.5), [
          [-15, -50],
          [16, -48],
        ]),
      ],
    }),
  },
  aloe: {
    priceRays: 52,
    premium: false,
    stageHours: [10, 48, 110],
    model: forms.createLeafyPlant({
      sizeClass: 'small',
      sproutForm: 'miniature',
      leafColor: '#56AE8E',
      accentColor: '#FF8A50',
      createLeaves: succulents.createAloeLeaves,
      blooms: succulents.ALOE_FLOWER,
    }),
  },
  pumpkin: {
    priceRays: 55,
    premium: false,
    stageHours: [6, 44, 104],
    model: forms.createLeafyPlant({
      sizeClass: 'small',
      sproutForm: 'leaves',
      leafColor: LEAF_COLORS.fresh,
      accentColor: '#FB8C1E',
      createLeaves: forms.createPumpkinVine,
      buds: forms.createPumpkin('#A9C24F', 0.5),
      blooms: forms.createPumpkin('#FB8C1E', 1),
    }),
  },
  hydrangea: {
    priceRays: 60,
    premium: false,
    stageHours: [10, 52, 112],
    model: forms.createLeafyPlant({
      sizeClass: 'medium',
      sproutForm: 'leaves',
      leafColor: LEAF_COLORS.deep,
      accentColor: '#6C9BF0',
      createLeaves: color => [
        ...createCrown(color, [
          [0, -40, 22],
          [-21, -22, 19],
          [21, -22, 19],
          [0, -18, 18],
        ]),
        ...createLeafFan(LEAF_COLORS.fresh, {
          count: 4,
          spreadDeg: 82,
          length: 40,
          width: 15,
        }),
      ],
      buds: repeatDrawing(createGlobe('#B7D78D', 7, 12), [
        [0, -52],
        [-21, -34],
        [22, -33],
      ]),
      blooms: [
        ...repeatDrawing(createGlobe('#6C9BF0', 15, 24), [
          [0, -55],
          [-22, -33],
        ]),
        ...repeatDrawing(createGlobe('#B08CEB', 15, 24), [[20, -32]]),
      ],
    }),
  },
  pricklyPear: {
    priceRays: 65,
    premium: false,
    stageHours: [14, 66, 140],
    model: forms.createLeafyPlant({
      sizeClass: 'small',
      sproutForm: 'miniature',
      leafColor: '#62B06E',
      accentColor: '#FF7FA8',
      createLeaves: succulents.createCactusPads,
      blooms: succulents.CACTUS_FLOWERS,
    }),
  },
  bamboo: {
    priceRays: 80,
    premium: false,
    stageHours: [3, 24, 100],
    model: forms.createLeafyPlant({
      sizeClass: 'large',
      sproutForm: 'miniature',
      leafColor: '#78AB2C',
      accentColor: '#C9C04A',
      createLeaves: forms.createBambooCanes,
      blooms: forms.BAMBOO_SHOOTS,
    }),
  },
  monstera: {
    priceRays: 75,
    premium: true,
    stageHours: [10, 58, 128],
    model: forms.createLeafyPlant({
      sizeClass: 'medium',
      sproutForm: 'miniature',
      leafColor: '#26905E',
      accentColor: '#4DBFA0',
      createLeaves: forms.createMonsteraLeaves,
      blooms: forms.MONSTERA_FLOWER,
    }),
  },
  lotus: {
    priceRays: 85,
    premium: true,
    stageHours: [8, 54, 118],
    model: forms.createLeafyPlant({
      sizeClass: 'small',
      sproutForm: 'leaves',
      leafColor: LEAF_COLORS.fresh,
      accentColor: '#F283B1',
      createLeaves: forms.createLilyPads,
      buds: forms.LOTUS_BUD,
      blooms: forms.LOTUS_FLOWER,
    }),
  },
  saguaro: {
    priceRays: 110,
    premium: true,
    stageHours: [20, 100, 200],
    model: forms.createLeafyPlant({
      sizeClass: 'large',
      sproutForm: 'miniature',
      leafColor: '#4BA368',
      accentColor: '#F0A35A',
      createLeaves: succulents.createCactusColumns,
      blooms: succulents.SAGUARO_FLOWERS,
    }),
  },
} satisfies Record<string, SpeciesDefinition>;
