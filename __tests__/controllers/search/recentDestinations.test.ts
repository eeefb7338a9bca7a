import type { Place } from '../../../src/lib/geo/place';
import {
  createTestServices,
  startControllers,
} from '../../support/testServices';

function createPlace(name: string): Place {
  return { name, position: [52, 0] };
}

async function startWithDestinations(...names: string[]) {
  const services = await createTestServices();
  const { recentDestinations, dispose } = await startControllers(services);
  for (const name of names) {
    await recentDestinations.add(createPlace(name));
  }
  return {
    services,
    recentDestinations,
    async readPlacesAfterRestart() {
      dispose();
      const restarted = await startControllers(services);
      return restarted.recentDestinations.store.getState().places;
    },
    listNames: () =>
      recentDestinations.store.getState().places.map(({ name }) => name),
  };
}

test('moves a repeated destination to the top', async () => {
  const { listNames } = await startWithDestinations('A', 'B', 'C', 'A');

  expect(listNames()).toEqual(['A', 'C', 'B']);
});

test('keeps the latest eight', async () => {
  const { listNames } = await startWithDestinations(...'ABCDEFGHI');

  expect(listNames()).toEqual([...'IHGFEDCB']);
});

test('restores a destination unchanged after a restart', async () => {
  const { recentDestinations, readPlacesAfterRestart } =
    await startWithDestinations();
  const place: Place = {
    name: "L'Été 🌞'); --",
    detail: '1 Quay',
    position: [-33.8688, 151.2093],
  };
  await recentDestinations.add(place);

  expect(await readPlacesAfterRestart()).toEqual([place]);
});

test('stays empty after clearing and a restart', async () => {
  const { recentDestinations, readPlacesAfterRestart } =
    await startWithDestinations('A');
  await recentDestinations.clear();

  expect(await readPlacesAfterRestart()).toEqual([]);
});

test('keeps the list when clearing fails', async () => {
  const { services, recentDestinations, listNames } =
    await startWithDestinations('A');
  services.database.setFailurePattern(/DELETE/);

  await expect(recentDestinations.clear()).rejects.toThrow();

  expect(listNames()).toEqual(['A']);
});
