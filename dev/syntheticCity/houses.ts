import type { OsmTags } from '../../src/lib/osm/elements';
import {
  getBuildableLand,
  getFacadePlane,
  getFrontagesByLength,
  type Block,
  type Frontage,
} from './blocks';
import type { CityPlan } from './cityPlan';
import {
  clipPolygon,
  getAreaM2,
  getExtent,
  getPerpendicular,
  insetHalfPlane,
  invertHalfPlane,
  slicePolygon,
  type Polygon,
} from './convexGeometry';
import { scatterTrees } from './openSpaces';
import type { Range } from './random';

export interface HouseStyle {
  widthM: Range;
  depthM: Range;
  levels: Range;
  /** Distance between neighbours. At 0 the houses enclose a courtyard. */
  gapM: number;
}

const MIN_HOUSE_AREA_M2 = 70;
const MIN_GARDEN_AREA_M2 = 500;
const GARDEN_PROBABILITY = 0.45;
const GARDEN_MARGIN_M = 4;
const GARDEN_AREA_PER_TREE_M2 = 450;
const WING_WIDTH_M = 10;
const WING_SPACING_M: Range = [24, 44];
const WING_LENGTH_FRACTION: Range = [0.35, 1.2];
const METERS_PER_HOUSE_NUMBER = 12;
const HOUSE_NUMBERS_PER_SIDE = 60;

/** Numbers grow along the street, odd on one side and even on the other. */
function getAddressTags(
  { halfSizeM }: CityPlan,
  { plane, street }: Frontage,
  alongM: number,
): OsmTags {
  const isOddSide = plane.normal[0] + plane.normal[1] > 0;
  const distanceM = (isOddSide ? alongM : -alongM) + 2 * halfSizeM;
  const pairIndex =
    Math.floor(distanceM / METERS_PER_HOUSE_NUMBER) % HOUSE_NUMBERS_PER_SIDE;
  return {
    'addr:street': street.tags.name,
    'addr:housenumber': String(2 * pairIndex + (isOddSide ? 1 : 2)),
  };
}

function addBuilding(plan: CityPlan, points: Polygon, tags: OsmTags): void {
  if (getAreaM2(points) >= MIN_HOUSE_AREA_M2) {
    plan.areas.push({ points, tags });
  }
}

function addHouseRow(
  plan: CityPlan,
  land: Polygon,
  frontage: Frontage,
  style: HouseStyle,
): void {
  const { random } = plan;
  const facade = getFacadePlane(frontage);
  const along = getPerpendicular(facade.normal);
  const cutToDepth = (polygon: Polygon, depthM: number) =>
    clipPolygon(polygon, invertHalfPlane(insetHalfPlane(facade, depthM)));
  const row = cutToDepth(land, style.depthM[1]);
  if (row.length === 0) {
    return;
  }
  const lots = random.divideRange(getExtent(row, along), style.widthM);
  for (const [startM, endM] of lots) {
    const lot = slicePolygon(row, along, [
      startM + style.gapM / 2,
      endM - style.gapM / 2,
    ]);
    addBuilding(plan, cutToDepth(lot, random.nextNumber(style.depthM)), {
      building: style.gapM > 0 ? 'house' : 'apartments',
      'building:levels': String(random.nextInteger(style.levels)),
      ...getAddressTags(plan, frontage, (startM + endM) / 2),
    });
  }
}

/** Adds low wings that reach into the courtyard, or across it, from behind `frontage`. */
function addRearWings(
  plan: CityPlan,
  courtyard: Polygon,
  { plane: { normal } }: Frontage,
): void {
  const { random } = plan;
  const along = getPerpendicular(normal);
  const [frontM, backM] = getExtent(courtyard, normal);
  const bays = random.divideRange(getExtent(courtyard, along), WING_SPACING_M);
  for (const [startM] of bays.slice(1)) {
    const lengthM = (backM - frontM) * random.nextNumber(WING_LENGTH_FRACTION);
    const band = slicePolygon(courtyard, along, [
      startM - WING_WIDTH_M / 2,
      startM + WING_WIDTH_M / 2,
    ]);
    const depthRange: Range = random.nextBoolean(0.5)
      ? [frontM, frontM + lengthM]
      : [backM - lengthM, backM];
    addBuilding(plan, slicePolygon(band, normal, depthRange), {
      building: 'yes',
      'building:levels': String(random.nextInteger([1, 4])),
    });
  }
}

function addGarden(plan: CityPlan, points: Polygon): void {
  if (getAreaM2(points) >= MIN_GARDEN_AREA_M2) {
    plan.areas.push({ points, tags: { landuse: 'grass' } });
    scatterTrees(plan, points, GARDEN_AREA_PER_TREE_M2);
  }
}

/** Lines every side of `block` with houses, around a garden or a built-up courtyard. */
export function addHouses(
  plan: CityPlan,
  block: Block,
  style: HouseStyle,
): void {
  const frontages = getFrontagesByLength(block);
  const rowDepthM = style.depthM[1];
  let remainingLand = getBuildableLand(block);
  for (const frontage of frontages) {
    addHouseRow(plan, remainingLand, frontage, style);
    remainingLand = clipPolygon(
      remainingLand,
      insetHalfPlane(getFacadePlane(frontage), rowDepthM),
    );
  }
  if (style.gapM > 0 || plan.random.nextBoolean(GARDEN_PROBABILITY)) {
    addGarden(plan, getBuildableLand(block, rowDepthM + GARDEN_MARGIN_M));
  } else if (remainingLand.length > 0) {
    addRearWings(plan, remainingLand, frontages[0]);
  }
}
