import Flatbush from 'flatbush';
import { getCrossingLons, getSignedArea } from '../geo/rings';
import type { Footprint } from './footprints';

const MIN_COVERED_FRACTION = 0.8;
/** Absorbs coordinate rounding, so that exactly 80% counts as covered. */
const FRACTION_TOLERANCE = 0.001;
const COARSE_LINE_COUNT = 6;
const FINE_LINE_COUNT = 50;
/** A coarse measurement this close to the threshold is repeated with the fine lines. */
const COARSE_UNCERTAINTY = 0.18;

type Span = [westLon: number, eastLon: number];

function getArea({ rings }: Footprint): number {
  return rings.reduce(
    (area, ring, index) =>
      area + (index === 0 ? 1 : -1) * Math.abs(getSignedArea(ring)),
    0,
  );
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
  lineCount: number,
): number {
  const { south, north } = outline.box;
  let outlineLength = 0;
  let coveredLength = 0;
  for (let lineIndex = 0; lineIndex < lineCount; lineIndex++) {
    const lat = south + ((lineIndex + 0.5) / lineCount) * (north - south);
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
    const partArea = indexes.reduce((sum, index) => sum + partAreas[index], 0);
    if (indexes.length === 0 || partArea < minFraction * getArea(outline)) {
      return false;
    }
    const nearbyParts = indexes.map(index => parts[index]);
    const estimate = getCoveredFraction(
      outline,
      nearbyParts,
      COARSE_LINE_COUNT,
    );
    const fraction =
      Math.abs(estimate - minFraction) > COARSE_UNCERTAINTY
        ? estimate
        : getCoveredFraction(outline, nearbyParts, FINE_LINE_COUNT);
    return fraction >= minFraction;
  }

  return outlines.filter(outline => !isCovered(outline));
}
