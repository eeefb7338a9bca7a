import { METERS_PER_FOOT } from '../geo/lengthUnits';
import type { OsmTags } from './elements';

export const DEFAULT_BUILDING_HEIGHT_M = 9;
const LEVEL_HEIGHT_M = 3;
/** No building is this tall, so a larger value is a typing error. */
const MAX_PLAUSIBLE_HEIGHT_M = 1000;
const INCHES_PER_FOOT = 12;

const NUMBER = '(\\d+(?:\\.\\d*)?|\\.\\d+)';
const LEVELS_PATTERN = new RegExp(`^${NUMBER}$`);
const METERS_PATTERN = new RegExp(`^${NUMBER}(?:m|meters?|metres?)?$`);
const FEET_PATTERN = new RegExp(
  `^${NUMBER}(?:['′’]|ft|feet)(?:${NUMBER}(?:["″”]|''|in)?)?$`,
);

/** Returns the first of a tag's `;`-separated values, in the form that the patterns expect. */
function normalizeValue(value: string): string {
  return value.split(';')[0].replace(/\s/g, '').replace(',', '.').toLowerCase();
}

function toPlausibleHeightM(heightM: number): number | null {
  const roundedM = Math.round(heightM * 100) / 100;
  return roundedM > 0 && roundedM <= MAX_PLAUSIBLE_HEIGHT_M ? roundedM : null;
}

function parseHeightM(value: string): number | null {
  const text = normalizeValue(value);
  const meters = METERS_PATTERN.exec(text);
  if (meters) {
    return toPlausibleHeightM(Number(meters[1]));
  }
  const imperial = FEET_PATTERN.exec(text);
  if (imperial) {
    const feet =
      Number(imperial[1]) + Number(imperial[2] ?? 0) / INCHES_PER_FOOT;
    return toPlausibleHeightM(feet * METERS_PER_FOOT);
  }
  return null;
}

function parseLevelsHeightM(value: string): number | null {
  const levels = LEVELS_PATTERN.exec(normalizeValue(value));
  return levels && toPlausibleHeightM(Number(levels[1]) * LEVEL_HEIGHT_M);
}

/** Returns the height from `height`, else from `building:levels`, or null when neither is usable. */
export function getTaggedHeightM(tags: OsmTags): number | null {
  const { height, 'building:levels': levels } = tags;
  return (
    (height ? parseHeightM(height) : null) ??
    (levels ? parseLevelsHeightM(levels) : null)
  );
}
