import type { Feature, FeatureCollection, Polygon, Position } from 'geojson';
import {
  doBoxesOverlap,
  getBoxCenter,
  type BoundingBox,
} from '../geo/coordinates';
import type { Facade } from './facades';
import { getShadowLengthM, getSunwardStep } from './shadowReach';
import { isDaylight, type SunPosition } from './sunPosition';
import { STEPS_PER_DEGREE } from './walls';

export type PolygonFeature = Feature<Polygon, null>;
/** One feature per polygon: they overlap, which a MultiPolygon's members must not. */
export type PolygonCollection = FeatureCollection<Polygon, null>;

export function createPolygonFeature(
  coordinates: Position[][],
): PolygonFeature {
  return {
    type: 'Feature',
    properties: null,
    geometry: { type: 'Polygon', coordinates },
  };
}

function roundToStep(degrees: number): number {
  return Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
}

/** Returns the area that `run` sweeps along the offset, counter-clockwise. */
function sweepRun(
  run: readonly Position[],
  lonOffset: number,
  latOffset: number,
): PolygonFeature {
  const ring = [run[0]];
  for (let index = 0; index < run.length; index++) {
    const position = run[index];
    ring.push([
      roundToStep(position[0] + lonOffset),
      roundToStep(position[1] + latOffset),
    ]);
  }
  for (let index = run.length - 1; index >= 0; index--) {
    ring.push(run[index]);
  }
  return createPolygonFeature([ring]);
}

/** Returns the stretches of `line` whose walls face along the offset, away from the sun. */
function getShadedRuns(
  line: readonly Position[],
  lonOffset: number,
  latOffset: number,
): Position[][] {
  const runs: Position[][] = [];
  let run: Position[] | null = null;
  for (let index = 1; index < line.length; index++) {
    const from = line[index - 1];
    const to = line[index];
    if ((to[1] - from[1]) * lonOffset <= (to[0] - from[0]) * latOffset) {
      run = null;
    } else if (run) {
      run.push(to);
    } else {
      run = [from, to];
      runs.push(run);
    }
  }
  const continuesIntoFirstRun = runs.length > 1 && run?.at(-1) === runs[0][0];
  if (run && continuesIntoFirstRun) {
    runs[0] = run.concat(runs[0].slice(1));
    runs.pop();
  }
  return runs;
}

/**
 * Returns the shadows that `facades` cast into `area`, and none at night.
 * Together with the footprints, they cover what the shadow index calls shade.
 */
export function getShadowPolygons(
  facades: readonly Facade[],
  sun: SunPosition,
  area: BoundingBox,
): PolygonFeature[] {
  if (!isDaylight(sun)) {
    return [];
  }
  const { latPerM, lonPerM } = getSunwardStep(sun, getBoxCenter(area)[0]);
  const polygons: PolygonFeature[] = [];
  facades.forEach(({ heightM, box, line }) => {
    const lengthM = getShadowLengthM(heightM, sun.elevationDeg);
    const latOffset = roundToStep(-latPerM * lengthM);
    const lonOffset = roundToStep(-lonPerM * lengthM);
    const shadowBox = {
      south: latOffset < 0 ? box.south + latOffset : box.south,
      west: lonOffset < 0 ? box.west + lonOffset : box.west,
      north: latOffset > 0 ? box.north + latOffset : box.north,
      east: lonOffset > 0 ? box.east + lonOffset : box.east,
    };
    if (doBoxesOverlap(shadowBox, area)) {
      const runs = getShadedRuns(line, lonOffset, latOffset);
      for (let index = 0; index < runs.length; index++) {
        polygons.push(sweepRun(runs[index], lonOffset, latOffset));
      }
    }
  });
  return polygons;
}
