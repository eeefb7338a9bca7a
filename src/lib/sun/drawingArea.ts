import {
  getBoxCenter,
  isBoxInside,
  type BoundingBox,
} from '../geo/coordinates';
import { getBoxSizeM, getDegreeScale, padBox } from '../geo/projection';

/** The part of the map for which shadows and roofs are built. */
export interface DrawingArea {
  box: BoundingBox;
  /** How far a simplified wall may be from the real one: under half a pixel. */
  toleranceM: number;
}

/** About 5 m per pixel on a phone, where a house's shadow is two pixels long. */
const MAX_VIEWPORT_AREA_M2 = 9e6;
const MAX_VIEWPORT_SIDE_M = 5000;
/** Of the viewport's shorter side. Within this margin a moving camera needs no rebuild. */
const MARGIN_FRACTION = 0.1;
const DIAGONAL_PER_TOLERANCE = 2000;
const MIN_TOLERANCE_M = 0.25;

/** Returns `current` while it still serves `viewport`, and null when zoomed out too far. */
export function getDrawingArea(
  viewport: BoundingBox,
  current: DrawingArea | null,
): DrawingArea | null {
  const scale = getDegreeScale(getBoxCenter(viewport)[0]);
  const { widthM, heightM } = getBoxSizeM(viewport, scale);
  const isDrawable =
    Math.min(widthM, heightM) >= 0 &&
    Math.max(widthM, heightM) <= MAX_VIEWPORT_SIDE_M &&
    widthM * heightM <= MAX_VIEWPORT_AREA_M2;
  if (!isDrawable) {
    return null;
  }
  // A power of two, so that a slight zoom reuses the simplified tiles.
  const exponent = Math.log2(
    Math.hypot(widthM, heightM) / DIAGONAL_PER_TOLERANCE,
  );
  const toleranceM = Math.max(2 ** Math.round(exponent), MIN_TOLERANCE_M);
  if (
    current?.toleranceM === toleranceM &&
    isBoxInside(viewport, current.box)
  ) {
    return current;
  }
  const marginM = MARGIN_FRACTION * Math.min(widthM, heightM);
  return { box: padBox(viewport, marginM), toleranceM };
}
