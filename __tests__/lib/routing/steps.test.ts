import { createCannedPath } from '../../../dev/fakes/fakeDirections';
import type { PlanarPoint } from '../../../src/lib/geo/projection';
import type { OsmElement } from '../../../src/lib/osm/elements';
import { parseStreetWays } from '../../../src/lib/osm/streets';
import type { RoutePath } from '../../../src/lib/routing/routeOption';
import {
  chooseViaNames,
  findNearestStreetName,
} from '../../../src/lib/routing/streetNames';
import {
  createFootway,
  createStreet,
  findPaths,
  toLatLon,
} from '../../support/planarStreets';

/** Returns the steps of the shortest path from (0, 0), as "maneuver name side". */
async function describeSteps(elements: OsmElement[], to: PlanarPoint) {
  const [{ steps }] = await findPaths(elements, { from: [0, 0], to });
  return steps.map(({ maneuver, streetName, side }) =>
    [maneuver, streetName, side].filter(Boolean).join(' '),
  );
}

function createPathOver(lengthsM: Record<string, number>): RoutePath {
  const path = createCannedPath([toLatLon([0, 0]), toLatLon([100, 0])]);
  const steps = Object.entries(lengthsM).map(([streetName, distanceM]) => ({
    ...path.steps[0],
    streetName,
    distanceM,
  }));
  return { ...path, steps };
}

describe('steps', () => {
  test('keep the turn after a first stretch of 35 m', async () => {
    const paths = [
      createFootway('0,0 0,-35'),
      createFootway('0,-35 150,-35', { name: 'Quay' }),
    ];

    expect(await describeSteps(paths, [150, -35])).toEqual([
      'depart',
      'left Quay',
      'arrive',
    ]);
  });

  test('give the street, the turn and the side', async () => {
    const streets = [
      createStreet('-50,0 200,0 300,0', { name: 'Elm' }),
      createStreet('200,300 200,0', { name: 'Oak' }),
    ];

    expect(await describeSteps(streets, [200, 200])).toEqual([
      'depart Elm left',
      'left Oak left',
      'arrive',
    ]);
  });

  test('tell a slight turn from a turn', async () => {
    const ways = [
      createFootway('0,0 200,0', { name: 'Elm' }),
      createFootway('200,0 300,-100', { name: 'Oak' }),
    ];

    expect(await describeSteps(ways, [300, -100])).toEqual([
      'depart Elm',
      'slightRight Oak',
      'arrive',
    ]);
  });

  test('merge the ways of one street', async () => {
    const ways = ['0,0 100,0', '100,0 200,10', '200,10 300,0'].map(path =>
      createFootway(path, { name: 'Elm' }),
    );

    expect(await describeSteps(ways, [300, 0])).toEqual([
      'depart Elm',
      'arrive',
    ]);
  });

  test('leave out a short jog', async () => {
    const ways = [
      createFootway('0,0 200,0', { name: 'Elm' }),
      createFootway('200,0 200,25', { name: 'Oak' }),
      createFootway('200,25 400,25', { name: 'Elm' }),
    ];

    expect(await describeSteps(ways, [400, 25])).toEqual([
      'depart Elm',
      'arrive',
    ]);
  });

  test('keep a long run of jogs as a step of its own', async () => {
    const ways = [
      createFootway('0,0 200,0', { name: 'Elm' }),
      ...['200,0 200,40', '200,40 240,40', '240,40 240,80'].map(path =>
        createFootway(path, { name: 'Yard' }),
      ),
      createFootway('240,80 440,80', { name: 'Oak' }),
    ];

    expect((await describeSteps(ways, [440, 80]))[1]).toBe('left Yard');
  });

  test('name a mapped sidewalk after its street', async () => {
    const ways = [
      createFootway('0,0 300,0 300,10'),
      createStreet('0,10 300,10', { name: 'Elm', sidewalk: 'separate' }),
    ];

    expect(await describeSteps(ways, [250, 0])).toEqual([
      'depart Elm right',
      'arrive',
    ]);
  });
});

describe('via names', () => {
  test('prefer the street that the other routes do not use', () => {
    const paths = [
      createPathOver({ Main: 500, Elm: 300 }),
      createPathOver({ Main: 500, Oak: 300 }),
    ];

    expect(chooseViaNames(paths)).toEqual(['Elm', 'Oak']);
  });

  test('are repeated for a route that has no other street', () => {
    const paths = [
      createPathOver({ Main: 500 }),
      createPathOver({ Main: 400 }),
    ];

    expect(chooseViaNames(paths)).toEqual(['Main', 'Main']);
  });
});

describe('pin labels', () => {
  const streets = parseStreetWays([
    createStreet('-500,0 500,0', { name: 'Elm' }),
    createStreet('0,60 10,60', { name: 'Oak' }),
    createFootway('-500,20 500,20'),
  ]);

  test('come from the nearest named street', () => {
    expect(findNearestStreetName(streets, toLatLon([0, 20]))).toBe('Elm');
  });

  test('skip the code of a bus platform', () => {
    const withPlatform = parseStreetWays([
      createStreet('-500,0 500,0', { name: 'Elm' }),
      createFootway('-50,20 50,20', { name: 'B15' }),
    ]);

    expect(findNearestStreetName(withPlatform, toLatLon([0, 20]))).toBe('Elm');
  });

  test('are null far from every street', () => {
    expect(findNearestStreetName(streets, toLatLon([0, 300]))).toBeNull();
  });
});
