import Flatbush from 'flatbush';
import { getCrossingLons, getSignedArea } from '../geo/rings';
import type { Footprint } from './footprints';

const MIN_COVERED_FRACTION = 0.8;
/** Absorbs coordinate rounding, so that exactly 80% counts as covered. */
const FRACTION_TOLERANCE = 0.001;
const SCAN_LINE_COUNT = 40;

type Span = [westLon: number, eastLon: number];

function getArea({ rings }: Footprint): number {
  const [outerArea, ...holeAreas] = rings.map(getSignedArea).map(Math.abs);
  return holeAreas.reduce((area, holeArea) => area - holeArea, outerArea);
}

/** Returns the stretches of the parallel at `lat` inside any of `footprints`, by west end. */
function getSpans(footprints: readonly Footprint[], lat: number): Span[] {
  const spans: Span[] = [];
  footprints.forEach(({ box, rings }) => {
    if (lat >= box.south && lat <= box.north) {
      const lons = getCrossingLons(rings, lat).sort((a, b) => a - b);
      for (let index = 1; index < lons.length; index += 2) {
        spans.push([lons[index - 1], lons[index]]);
      }
    }
  });
  return spans.sort((a, b) => a[0] - b[0]);
}

/** Measures along scan lines, so that overlapping parts count once. */
function getCoveredFraction(
  outline: Footprint,
  parts: readonly Footprint[],
): number {
  const { south, north } = outline.box;
  let outlineLength = 0;
  let coveredLength = 0;
  for (let lineIndex = 0; lineIndex < SCAN_LINE_COUNT; lineIndex++) {
    const lat = south + ((lineIndex + 0.5) / SCAN_LINE_COUNT) * (north - south);
    const partSpans = getSpans(parts, lat);
    getSpans([outline], lat).forEach(outlineSpan => {
      outlineLength += outlineSpan[1] - outlineSpan[0];
      let coveredUntilLon = outlineSpan[0];
      partSpans.forEach(partSpan => {
        const startLon = Math.max(partSpan[0], coveredUntilLon);
        const endLon = Math.min(partSpan[1], outlineSpan[1]);
        if (endLon > startLon) {
          coveredLength += endLon - startLon;
          coveredUntilLon = endLon;
        }
      });
    });
  }
  return coveredLength / outlineLength;
}

/** Returns the outlines of which `parts` cover less than MIN_COVERED_FRACTION. */
export function dropCoveredOutlines(
  outlines: Footprint[],
  parts: readonly Footprint[],
): Footprint[] {
  if (parts.length === 0) {
    return outlines;
  }
  const partIndex = new Flatbush(parts.length);
  for (const { box } of parts) {
    partIndex.add(box.west, box.south, box.east, box.north);
  }
  partIndex.finish();
  const partAreas = parts.map(getArea);
  const minFraction = MIN_COVERED_FRACTION - FRACTION_TOLERANCE;

  function isCovered(outline: Footprint): boolean {
    const { west, south, east, north } = outline.box;
    const indexes = partIndex.search(west, south, east, north);
    if (indexes.length === 0) {
      return false;
    }
    const partArea = indexes.reduce((sum, index) => sum + partAreas[index], 0);
    const nearbyParts = indexes.map(index => parts[index]);
    return (
      partArea >= minFraction * getArea(outline) &&
      getCoveredFraction(outline, nearbyParts) >= minFraction
    );
  }

  return outlines.filter(outline => !isCovered(outline));
}
