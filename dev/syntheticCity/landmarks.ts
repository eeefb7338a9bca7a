import type { PlanarPoint } from '../../src/lib/geo/projection';
import type { OsmTags } from '../../src/lib/osm/elements';
import { getBuildableLand, getFrontagesByLength, type Block } from './blocks';
import type { CityPlan } from './cityPlan';
import {
  getExtent,
  getPerpendicular,
  slicePolygon,
  type Polygon,
} from './convexGeometry';
import { addGardenSquare, addPavedSquare } from './openSpaces';
import type { Range } from './random';

/** A feature that takes the whole block nearest to `point`. */
export interface Landmark {
  point: PlanarPoint;
  build(plan: CityPlan, block: Block): void;
}

/** A rectangle in fractions of a site's length and width. */
interface Wing {
  length: Range;
  width: Range;
  heightM: number;
}

const SITE_MARGIN_M = 5;

const CHURCH: Wing[] = [
  { length: [0.26, 0.9], width: [0.33, 0.67], heightM: 22 },
  { length: [0.1, 0.26], width: [0.38, 0.62], heightM: 58 },
  { length: [0.58, 0.76], width: [0.12, 0.33], heightM: 18 },
  { length: [0.58, 0.76], width: [0.67, 0.88], heightM: 18 },
];

const PALACE: Wing[] = [
  { length: [0.25, 0.75], width: [0.5, 0.9], heightM: 21 },
  { length: [0.06, 0.25], width: [0.12, 0.9], heightM: 15 },
  { length: [0.75, 0.94], width: [0.12, 0.9], heightM: 15 },
];

function createTowerWings(heightM: number): Wing[] {
  return [
    { length: [0.1, 0.45], width: [0.25, 0.8], heightM },
    { length: [0.45, 0.92], width: [0.12, 0.65], heightM: 12 },
  ];
}

function sliceByFractions(site: Polygon, axis: PlanarPoint, range: Range) {
  const [minM, maxM] = getExtent(site, axis);
  const toOffsetM = (fraction: number) => minM + fraction * (maxM - minM);
  return (polygon: Polygon) =>
    slicePolygon(polygon, axis, [toOffsetM(range[0]), toOffsetM(range[1])]);
}

/** Creates a free-standing building on a lawn. The first of `wings` carries `tags`. */
function createMonument(
  point: PlanarPoint,
  wings: Wing[],
  tags: OsmTags,
): Landmark {
  function build(plan: CityPlan, block: Block): void {
    const lawn = getBuildableLand(block);
    const site = getBuildableLand(block, SITE_MARGIN_M);
    const [{ plane, street }] = getFrontagesByLength(block);
    const along = getPerpendicular(plane.normal);
    plan.areas.push({ points: lawn, tags: { landuse: 'grass' } });
    wings.forEach(({ length, width, heightM }, index) => {
      const sliceLength = sliceByFractions(site, along, length);
      const sliceWidth = sliceByFractions(site, plane.normal, width);
      const points = sliceWidth(sliceLength(site));
      const mainTags = { ...tags, 'addr:street': street.tags.name };
      if (points.length > 0) {
        plan.areas.push({
          points,
          tags: {
            building: 'yes',
            height: String(heightM),
            ...(index === 0 && mainTags),
          },
        });
      }
    });
  }
  return { point, build };
}

function createGarden(point: PlanarPoint, name: string): Landmark {
  return { point, build: (plan, block) => addGardenSquare(plan, block, name) };
}

function createSquare(point: PlanarPoint, name: string): Landmark {
  return { point, build: (plan, block) => addPavedSquare(plan, block, name) };
}

function createTower(point: PlanarPoint, name: string, heightM: number) {
  return createMonument(point, createTowerWings(heightM), {
    building: 'office',
    name,
  });
}

export const LANDMARKS: Landmark[] = [
  createSquare([20, 100], 'Market Square'),
  createSquare([620, 620], 'Station Square'),
  createGarden([-140, 950], 'Old Church Park'),
  createGarden([-90, -230], 'Sundial Gardens'),
  createGarden([480, -800], 'Botanical Garden'),
  createGarden([560, 200], 'Rose Garden'),
  createMonument([-60, 270], CHURCH, {
    amenity: 'place_of_worship',
    building: 'cathedral',
    name: 'Amblewick Cathedral',
  }),
  createMonument([-250, 900], CHURCH, {
    amenity: 'place_of_worship',
    building: 'church',
    name: 'Old Church',
  }),
  createMonument([130, 190], PALACE, {
    amenity: 'townhall',
    name: 'Town Hall',
  }),
  createMonument([700, 720], PALACE, {
    building: 'train_station',
    railway: 'station',
    name: 'Central Station',
  }),
  createMonument([-700, -680], PALACE, {
    tourism: 'museum',
    name: 'Museum of Light',
  }),
  createMonument([-420, -160], PALACE, {
    amenity: 'library',
    name: 'City Library',
  }),
  createTower([420, -420], 'Meridian Tower', 96),
  createTower([560, -460], 'Solstice Tower', 72),
  createTower([470, -560], 'Equinox House', 60),
  createTower([400, 520], 'Belvedere Tower', 66),
];

/** Businesses, each placed in the house nearest to its point. */
export const BUSINESSES: { point: PlanarPoint; tags: OsmTags }[] = [
  { point: [-280, 70], tags: { amenity: 'cafe', name: 'Crêperie du Pont' } },
  { point: [90, 380], tags: { shop: 'bakery', name: 'Pâtisserie Soleil' } },
  { point: [-160, 170], tags: { shop: 'books', name: 'Lantern Books' } },
  { point: [200, -300], tags: { amenity: 'theatre', name: 'Théâtre Bleu' } },
  { point: [-850, -300], tags: { shop: 'deli', name: 'Smörgås Deli' } },
  {
    point: [820, -380],
    tags: { amenity: 'restaurant', name: 'Jalapeño Kitchen' },
  },
  { point: [250, 780], tags: { amenity: 'cafe', name: 'Café Zénith' } },
  { point: [-120, -640], tags: { amenity: 'cafe', name: 'Corner Café' } },
  { point: [-700, 70], tags: { amenity: 'pub', name: 'The Fox and Fern' } },
  { point: [330, 120], tags: { tourism: 'hotel', name: 'Riverside Hotel' } },
  { point: [60, -130], tags: { shop: 'florist', name: 'Sunflower Florist' } },
  { point: [-40, -900], tags: { amenity: 'school', name: 'Meadow School' } },
];

/** On the promenade, so that the walk to it from the center is in the sun. */
export const BOATHOUSE = {
  point: [960, 3] as PlanarPoint,
  tags: {
    amenity: 'cafe',
    name: 'Boathouse Café',
    'addr:street': 'Riverside Promenade',
  },
};
