import type { LatLon } from '../../src/lib/geo/coordinates';
import { getLengthM } from '../../src/lib/geo/polyline';
import type { PlanarPoint } from '../../src/lib/geo/projection';
import type { City } from '../city/city';
import { getBuildableLand, getClearanceM, type Block } from './blocks';
import { createCityPlan, type CityPlan } from './cityPlan';
import { getAreaM2, getCenter } from './convexGeometry';
import { addCountryside } from './countryside';
import { chooseDistrictStyle, layDistrictStreets } from './districts';
import { addHouses, type HouseStyle } from './houses';
import { BOATHOUSE, BUSINESSES, LANDMARKS } from './landmarks';
import { createAvenues, createTownLand, layMainRoads } from './mainRoads';
import { addGardenSquare, addLandscapePark } from './openSpaces';
import { addRiverside } from './riverside';
import { toOsmElements } from './toOsmElements';

export const DEFAULT_CITY_CENTER: LatLon = [52, 0];

export interface SyntheticCityOptions {
  /** A positive integer. */
  seed?: number;
  center?: LatLon;
  /** Width of the generated area, at least 2000. */
  sizeM?: number;
}

interface Site {
  block: Block;
  center: PlanarPoint;
  houseStyle: HouseStyle;
}

const DEFAULT_SEED = 4;
const CITY_NAME = 'Amblewick';
const PARK_POINT: PlanarPoint = [-520, 420];
const GARDEN_SQUARE_PROBABILITY = 0.035;
const MIN_LANDMARK_AREA_M2 = 3200;

function findNearest<Item extends { center: PlanarPoint }>(
  items: Item[],
  point: PlanarPoint,
): Item {
  return items.reduce((a, b) =>
    getLengthM(point, b.center) < getLengthM(point, a.center) ? b : a,
  );
}

/** Makes one district a park, lays streets in the others, and returns their blocks. */
function developDistricts(plan: CityPlan, districts: Block[]): Site[] {
  return districts.flatMap(district => {
    if (getClearanceM(district, PARK_POINT) > 0) {
      addLandscapePark(plan, district, 'Heron Park');
      return [];
    }
    const style = chooseDistrictStyle(plan, district);
    return layDistrictStreets(plan, district, style).map(block => ({
      block,
      center: getCenter(block.outline),
      houseStyle: style.houses,
    }));
  });
}

function isSpacious({ block }: Site): boolean {
  return getAreaM2(getBuildableLand(block)) >= MIN_LANDMARK_AREA_M2;
}

function developSites(plan: CityPlan, sites: Site[]): void {
  const vacantSites = new Set(sites);
  const spaciousSites = sites.filter(isSpacious);
  for (const { point, build } of LANDMARKS) {
    const candidates = spaciousSites.filter(site => vacantSites.has(site));
    const site = findNearest(candidates, point);
    build(plan, site.block);
    vacantSites.delete(site);
  }
  vacantSites.forEach(site => {
    if (
      plan.random.nextBoolean(GARDEN_SQUARE_PROBABILITY) &&
      isSpacious(site)
    ) {
      addGardenSquare(plan, site.block);
    } else {
      addHouses(plan, site.block, site.houseStyle);
    }
  });
}

function addBusinesses(plan: CityPlan): void {
  const houses = plan.areas
    .filter(({ tags }) => tags['addr:housenumber'])
    .map(({ points, tags }) => ({ center: getCenter(points), tags }));
  for (const { point, tags } of BUSINESSES) {
    const house = findNearest(houses, point);
    plan.nodes.push({
      point: house.center,
      tags: {
        ...tags,
        'addr:street': house.tags['addr:street'],
        'addr:housenumber': house.tags['addr:housenumber'],
      },
    });
  }
  plan.nodes.push(BOATHOUSE);
}

/**
 * Generates a riverside town. Its center is on the promenade, beside the market
 * square. Tests rely on the default town, which any added random draw changes.
 */
export function generateSyntheticCity({
  seed = DEFAULT_SEED,
  center = DEFAULT_CITY_CENTER,
  sizeM = 2000,
}: SyntheticCityOptions = {}): City {
  const plan = createCityPlan(seed, sizeM);
  const avenues = createAvenues(plan);
  const townLand = createTownLand(plan);
  const sites = developDistricts(plan, layMainRoads(plan, townLand, avenues));
  addRiverside(plan, avenues);
  developSites(plan, sites);
  addBusinesses(plan);
  addCountryside(plan, townLand);
  return { name: CITY_NAME, center, elements: toOsmElements(plan, center) };
}
