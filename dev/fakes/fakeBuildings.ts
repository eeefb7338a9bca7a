import { padBox } from '../../src/lib/geo/projection';
import { getTileBox } from '../../src/lib/geo/tiles';
import {
  BUILDING_PART_MARGIN_M,
  parseFootprints,
} from '../../src/lib/osm/footprints';
import type { Buildings } from '../../src/services/mapData';
import { createTimeSlicer } from '../../src/services/timeSlicer';
import { createElementIndex } from '../city/createElementIndex';
import type { FakeEnvironment } from './createFakeServices';

export function createFakeBuildings({
  appLifecycle,
  city,
  network,
}: Pick<FakeEnvironment, 'appLifecycle' | 'city' | 'network'>): Buildings {
  const findOutlines = createElementIndex(city.elements, 'building');
  const findParts = createElementIndex(city.elements, 'building:part');
  // Real responses arrive in separate tasks. These would all be parsed in one.
  const { runStep } = createTimeSlicer(appLifecycle);
  return {
    async fetchTile(tile) {
      await network.simulateRequest('buildings');
      return runStep(() => {
        const box = getTileBox(tile);
        const parts = findParts(padBox(box, BUILDING_PART_MARGIN_M));
        const elements = new Set(findOutlines(box).concat(parts));
        return parseFootprints([...elements], box);
      });
    },
  };
}
