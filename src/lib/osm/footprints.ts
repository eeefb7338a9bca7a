import { doBoxesOverlap, type BoundingBox } from '../geo/coordinates';
import { getRingBox } from '../geo/rings';
import { DEFAULT_BUILDING_HEIGHT_M, getTaggedHeightM } from './buildingHeight';
import type { OsmElement } from './elements';
import { dropCoveredOutlines } from './partCoverage';
import { getPolygons, type Polygon } from './polygons';

/** A prism that casts a shadow: a building, or a part of one with its own height. */
export interface Footprint {
  /** The same in every tile that the footprint touches. */
  id: string;
  heightM: number;
  box: BoundingBox;
  rings: Polygon;
}

/**
 * How far beyond a tile its building parts are requested. An outline that
 * crosses the tile's edge is judged against the parts on both sides.
 */
export const BUILDING_PART_MARGIN_M = 250;

/** Returns the footprints among `elements` whose bounding box overlaps `area`. */
export function parseFootprints(
  elements: readonly OsmElement[],
  area: BoundingBox,
): Footprint[] {
  const outlines: Footprint[] = [];
  const parts: Footprint[] = [];
  elements.forEach(element => {
    const { tags } = element;
    if (!tags || tags.building === 'no' || tags.location === 'underground') {
      return;
    }
    const taggedHeightM = getTaggedHeightM(tags);
    const isPart =
      taggedHeightM !== null && (tags['building:part'] ?? 'no') !== 'no';
    if (!isPart && !tags.building) {
      return;
    }
    getPolygons(element).forEach((rings, polygonIndex) =>
      (isPart ? parts : outlines).push({
        id: `${element.type[0]}${element.id}.${polygonIndex}`,
        heightM: taggedHeightM ?? DEFAULT_BUILDING_HEIGHT_M,
        box: getRingBox(rings[0]),
        rings,
      }),
    );
  });
  return dropCoveredOutlines(outlines, parts)
    .concat(parts)
    .filter(({ box }) => doBoxesOverlap(box, area));
}
