import { getTileBox } from '../../src/lib/geo/tiles';
import { parseStreetWays } from '../../src/lib/osm/streets';
import type { Streets } from '../../src/services/mapData';
import { createTimeSlicer } from '../../src/services/timeSlicer';
import { createElementIndex } from '../city/createElementIndex';
import type { FakeEnvironment } from './createFakeServices';

export function createFakeStreets({
  appLifecycle,
  city,
  network,
}: Pick<FakeEnvironment, 'appLifecycle' | 'city' | 'network'>): Streets {
  const ways = city.elements.filter(element => element.type === 'way');
  const findWays = createElementIndex(ways, 'highway');
  const crossings = city.elements.filter(
    ({ type, tags }) => type === 'node' && tags?.highway === 'crossing',
  );
  // Real responses arrive in separate tasks. These would all be parsed in one.
  const { runStep } = createTimeSlicer(appLifecycle);
  return {
    async fetchTile(tile) {
      await network.simulateRequest('streets');
      return runStep(() =>
        parseStreetWays(findWays(getTileBox(tile)).concat(crossings)),
      );
    },
  };
}
