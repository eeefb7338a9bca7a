import Flatbush from 'flatbush';
import { getCityPlace } from '../../dev/city/cityPlaces';
import { generateSyntheticCity } from '../../dev/syntheticCity/generateSyntheticCity';
import { getDistanceM, type LatLon } from '../../src/lib/geo/coordinates';
import { createProjection } from '../../src/lib/geo/projection';
import type { OsmWay } from '../../src/lib/osm/elements';

const city = generateSyntheticCity();

function listWays(tagKey: string, { elements } = city): OsmWay[] {
  return elements.filter(
    (element): element is OsmWay =>
      element.type === 'way' && element.tags?.[tagKey] !== undefined,
  );
}

function listPositions(ways: OsmWay[]): LatLon[] {
  return ways.flatMap(way =>
    way.geometry.map(({ lat, lon }): LatLon => [lat, lon]),
  );
}

function listUnreachableWays(ways: OsmWay[]): OsmWay[] {
  const reachedNodeIds = new Set(ways[0].nodes);
  let remainingWays = ways;
  let previousCount = Infinity;
  while (remainingWays.length < previousCount) {
    previousCount = remainingWays.length;
    remainingWays = remainingWays.filter(({ nodes }) => {
      const isReached = nodes.some(id => reachedNodeIds.has(id));
      if (isReached) {
        nodes.forEach(id => reachedNodeIds.add(id));
      }
      return !isReached;
    });
  }
  return remainingWays;
}

test('generates the same elements for the same seed', () => {
  expect(JSON.stringify(generateSyntheticCity())).toBe(JSON.stringify(city));
});

test('generates other streets for another seed', () => {
  const otherCity = generateSyntheticCity({ seed: 7 });

  expect(listWays('highway', otherCity)[40].geometry).not.toEqual(
    listWays('highway')[40].geometry,
  );
});

test('gives every element its own id', () => {
  const ids = new Set(city.elements.map(({ id }) => id));

  expect(ids.size).toBe(city.elements.length);
});

test.each([2000, 4000])('connects every way at sizeM %i', sizeM => {
  const ways = listWays('highway', generateSyntheticCity({ sizeM }));

  expect(listUnreachableWays(ways)).toEqual([]);
});

test('keeps building corners at least 4 m from street vertices', () => {
  const { toPlanar } = createProjection(city.center);
  const corners = listPositions(listWays('building')).map(toPlanar);
  const cornerIndex = new Flatbush(corners.length);
  corners.forEach(([x, y]) => cornerIndex.add(x, y));
  cornerIndex.finish();

  const blockedVertices = listPositions(listWays('highway'))
    .map(toPlanar)
    .filter(([x, y]) => cornerIndex.neighbors(x, y, 1, 4).length > 0);

  expect(blockedVertices).toEqual([]);
});

test('puts the given center on a street', () => {
  const center: LatLon = [-33.87, 151.21];
  const ways = listWays('highway', generateSyntheticCity({ center }));

  expect(listPositions(ways)).toContainEqual(center);
});

test.each([
  'Boathouse Café',
  'Botanical Garden',
  'Central Station',
  'Museum of Light',
  'Old Church Park',
])('has %s about 1 km from the center', name => {
  const { position } = getCityPlace(city, name);

  expect(getDistanceM(city.center, position) / 1000).toBeCloseTo(1, 0);
});
