import { darkenColor, lightenColor } from '../colors';
import {
  createFill,
  createGroup,
  createStroke,
  type Drawing,
} from '../drawing';
import {
  sampleArc,
  spreadValues,
  traceArc,
  traceLeaf,
  type Point,
} from '../paths';
import { createFruit, createSpike } from './flowerParts';
import {
  createCrown,
  createFrond,
  repeatDrawing,
  type Arc,
  type Lobe,
} from './foliage';
import { type PlantModel } from './plantModel';
import { TRUNKS } from './trunks';

function createTreeModel(
  leafColor: string,
  accentColor: string,
  createDrawing: PlantModel['createDrawing'],
): PlantModel {
  return {
    sizeClass: 'large',
    sproutForm: 'sapling',
    leafColor,
    accentColor,
    createDrawing,
  };
}

interface BroadleafOptions {
  leafColor: string;
  accentColor: string;
  trunk: Drawing;
  lobes: Lobe[];
  /** The colour of the crown while blooming. Defaults to `leafColor`. */
  bloomColor?: string;
  /** The flower or fruit shown at each of `ornamentPoints` while blooming. */
  ornament: Drawing;
  ornamentPoints: Point[];
}

export function createBroadleafTree({
  leafColor,
  accentColor,
  trunk,
  lobes,
  bloomColor = leafColor,
  ornament,
  ornamentPoints,
}: BroadleafOptions): PlantModel {
  return createTreeModel(leafColor, accentColor, isBlooming => [
    ...trunk,
    ...createCrown(isBlooming ? bloomColor : leafColor, lobes),
    ...repeatDrawing(ornament, isBlooming ? ornamentPoints : []),
  ]);
}

export function createConifer(leafColor: string): PlantModel {
  const tier = [
    createFill(
      darkenColor(leafColor, 0.4),
      'M0-36Q12-14 33-2Q26 3 19 0Q13 6 6 2Q0 7-6 2Q-13 6-19 0Q-26 3-33-2Q-12-14 0-36Z',
    ),
    createFill(
      leafColor,
      'M0-36Q3-18 12-5Q4-1-1-4Q-8 2-14-3Q-24 1-33-2Q-12-14 0-36Z',
    ),
  ];
  const cone = [
    ...createFruit('#B5743F', 2.8, 5),
    createStroke('#7C4A2B', 0.9, 'M-2-1H2M-2 2H2'),
  ];
  const model = createTreeModel(leafColor, '#4FA58C', isBlooming => [
    ...TRUNKS.straight,
    ...[1, 0.82, 0.64, 0.48].map((scale, index) =>
      createGroup({ y: -15 - index * 19.5, scale }, ...tier),
    ),
    ...repeatDrawing(
      cone,
      isBlooming
        ? [
            [-20, -13],
            [16, -12],
            [-3, -27],
            [17, -32],
            [-12, -48],
            [8, -52],
          ]
        : [],
    ),
  ]);
  return { ...model, sproutForm: 'miniature' };
}

export function createWillow(leafColor: string): PlantModel {
  function createCurtain(color: string, ends: Point[]): Drawing {
    const arcs = ends.map(
      ([x, y]): Arc => [
        [x * 0.1, -80],
        [x * 1.05, -96],
        [x, y],
      ],
    );
    const leaves = arcs.flatMap(arc =>
      spreadValues(0.15, 0.97, 15).map((fraction, index) => {
        const { point, angleDeg } = sampleArc(arc, fraction);
        return traceLeaf(
          point,
          angleDeg + (index % 2 === 0 ? 20 : -20),
          12,
          4.4,
        );
      }),
    );
    return [
      createStroke(color, 1.2, ...arcs.map(arc => traceArc(...arc))),
      createFill(color, ...leaves),
    ];
  }
  return createTreeModel(leafColor, '#A9C94B', isBlooming => [
    ...TRUNKS.forked,
    ...createCrown(darkenColor(leafColor), [
      [0, -64, 22],
      [-18, -58, 16],
      [18, -58, 16],
    ]),
    ...createCurtain(darkenColor(leafColor, 0.25), [
      [-41, -22],
      [-25, -24],
      [26, -22],
      [42, -24],
      [2, -50],
    ]),
    ...createCurtain(isBlooming ? '#D6DE62' : lightenColor(leafColor, 0.15), [
      [-34, -14],
      [-16, -32],
      [-7, -48],
      [12, -42],
      [19, -30],
      [35, -15],
    ]),
  ]);
}

/** A flat canopy with flower clusters that hang from it. */
export function createWisteria(
  leafColor: string,
  accentColor: string,
): PlantModel {
  return createTreeModel(leafColor, accentColor, isBlooming => [
    ...TRUNKS.leaning,
    ...createCrown(leafColor, [
      [-30, -66, 14],
      [30, -66, 14],
      [-12, -73, 17],
      [12, -74, 17],
      [0, -62, 13],
    ]),
    ...spreadValues(-37, 37, 7).map((x, index) =>
      createGroup(
        { x, y: index % 2 === 0 ? -56 : -63, rotationDeg: 180 },
        ...(isBlooming
          ? createSpike(accentColor, index === 3 ? 20 : 30, 10)
          : createSpike(lightenColor(leafColor), 16, 6)),
      ),
    ),
  ]);
}

export function createPalm(leafColor: string): PlantModel {
  const top: Point = [5, -62];
  const trunk: Arc = [[-8, -2], [-9, -36], top];
  const rings = spreadValues(0.1, 0.8, 7).map(fraction => {
    const [x, y] = sampleArc(trunk, fraction).point;
    return traceArc([x - 3, y - 0.5], [x, y + 1.5], [x + 3, y + 0.5]);
  });
  const fronds: [control: Point, end: Point][] = [
    [
      [-22, -70],
      [-30, -40],
    ],
    [
      [32, -68],
      [36, -38],
    ],
    [
      [10, -90],
      [26, -88],
    ],
    [
      [-18, -86],
      [-40, -64],
    ],
    [
      [28, -86],
      [45, -62],
    ],
    [
      [-4, -88],
      [-20, -87],
    ],
  ];
  const model = createTreeModel(leafColor, '#3FB6C4', isBlooming => [
    createStroke('#B98A58', 7.5, traceArc(...trunk)),
    createStroke('#8E6240', 1.3, ...rings),
    ...fronds.flatMap(([control, end], index) =>
      createFrond(
        index < 3 ? darkenColor(leafColor) : leafColor,
        [top, control, end],
        8,
      ),
    ),
    ...repeatDrawing(
      createFruit('#7A4A2B', 5, 5.4),
      isBlooming
        ? [
            [-1, -57],
            [10, -56],
            [4, -52],
          ]
        : [],
    ),
  ]);
  return { ...model, sproutForm: 'blades' };
}
