import { darkenColor } from '../colors';
import { createGroup, createStroke, type Drawing } from '../drawing';
import { sampleArc, spreadValues, traceArc } from '../paths';
import { createBud } from './flowerParts';
import type { Arc } from './foliage';
import type { PlantModel } from './plantModel';

const BUDDING_STEM_RATIO = 0.85;

interface FlowerOptions
  extends Partial<Pick<PlantModel, 'sizeClass' | 'sproutForm'>> {
  leafColor: string;
  accentColor: string;
  createLeaves(leafColor: string): Drawing;
  head: Drawing;
  /** Replaces `head` while the plant is not blooming. Defaults to a bud in `accentColor`. */
  bud?: Drawing;
}

interface Stem {
  x: number;
  y: number;
  scale?: number;
  isMirrored?: boolean;
  /** Replaces the plant's `head` on this stem. */
  head?: Drawing;
}

function createFlowerModel(
  {
    sizeClass = 'small',
    sproutForm = 'leaves',
    leafColor,
    accentColor,
  }: FlowerOptions,
  createDrawing: PlantModel['createDrawing'],
): PlantModel {
  return { sizeClass, sproutForm, leafColor, accentColor, createDrawing };
}

/** Upright stems that each end in one flower head or spike. */
export function createUprightFlower(
  options: FlowerOptions & { stems: Stem[]; stemWidth?: number },
): PlantModel {
  const { stems, stemWidth = 2.6, leafColor, accentColor, head, bud } = options;
  return createFlowerModel(options, isBlooming => {
    const ratio = isBlooming ? 1 : BUDDING_STEM_RATIO;
    const arcs = stems.map(
      ({ x, y }): Arc => [
        [x * 0.2, 0],
        [x * 0.35, y * ratio * 0.55],
        [x * ratio, y * ratio],
      ],
    );
    const heads = stems.map((stem, index) => {
      const {
        point: [x, y],
        angleDeg,
      } = sampleArc(arcs[index], 1);
      return createGroup(
        {
          x,
          y,
          rotationDeg: angleDeg * 0.55,
          scale: stem.scale,
          isMirrored: stem.isMirrored,
        },
        ...(isBlooming ? stem.head ?? head : bud ?? createBud(accentColor)),
      );
    });
    return [
      createStroke(
        darkenColor(leafColor, 0.15),
        stemWidth,
        ...arcs.map(arc => traceArc(...arc)),
      ),
      ...options.createLeaves(leafColor),
      ...heads,
    ];
  });
}

/** Curved stems with `headCount` flowers along each, from `firstHeadFraction` to the tip. */
export function createArchingFlower(
  options: FlowerOptions & {
    arcs: Arc[];
    headCount: number;
    firstHeadFraction: number;
  },
): PlantModel {
  const { arcs, headCount, firstHeadFraction, leafColor, accentColor } =
    options;
  return createFlowerModel(options, isBlooming => {
    const hangingBud = createGroup(
      { rotationDeg: 180, scale: 0.8 },
      ...(options.bud ?? createBud(accentColor)),
    );
    const heads = arcs.flatMap(arc =>
      spreadValues(firstHeadFraction, 1, headCount).map((fraction, index) => {
        const [x, y] = sampleArc(arc, fraction).point;
        return createGroup(
          { x, y, scale: 1 - index * 0.06 },
          ...(isBlooming ? options.head : [hangingBud]),
        );
      }),
    );
    return [
      createStroke(
        darkenColor(leafColor, 0.15),
        2.2,
        ...arcs.map(arc => traceArc(...arc)),
      ),
      ...options.createLeaves(leafColor),
      ...heads,
    ];
  });
}
