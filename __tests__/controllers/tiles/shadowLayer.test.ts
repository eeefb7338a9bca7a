import { getBoundingBox } from '../../../src/lib/geo/coordinates';
import { HOUR_MS, MINUTE_MS } from '../../../src/lib/time/durations';
import { createRectangle } from '../../support/planarBuildings';
import { CENTER_TILE, factory, settle, setUpTiles } from './setUpTiles';

/** Returns a square viewport whose centre is `x` metres east of the city's. */
function getViewport(sideM = 400, x = 0) {
  return getBoundingBox([
    factory.projection.toLatLon([x - sideM / 2, -sideM / 2]),
    factory.projection.toLatLon([x + sideM / 2, sideM / 2]),
  ]);
}

async function setUp(options?: Parameters<typeof setUpTiles>[0]) {
  const context = await setUpTiles(options);
  return {
    ...context,
    getState: context.shadowLayer.store.getState,
    async showViewport(viewport = getViewport()) {
      context.shadowLayer.setViewport(viewport);
      await jest.runAllTimersAsync();
    },
  };
}

const ONE_POLYGON = { features: [expect.anything()] };
const NO_POLYGONS = { features: [] };

test('is loading until the tiles arrive', async () => {
  const { shadowLayer, network, getState } = await setUp();
  network.setLatencyMs(1000);

  shadowLayer.setViewport(getViewport());
  await jest.advanceTimersByTimeAsync(900);

  expect(getState().status).toBe('loading');
});

test('draws the roofs and shadows of the viewport', async () => {
  const { showViewport, getState } = await setUp();

  await showViewport();

  expect(getState()).toMatchObject({
    status: 'ready',
    roofs: ONE_POLYGON,
    shadows: ONE_POLYGON,
  });
});

test('draws the shadow of a tower in a tile outside the viewport', async () => {
  const tower = factory.createBuilding(
    createRectangle(-450, -320, -400, -270),
    300,
  );
  const { showViewport, getState } = await setUp({ elements: [tower] });

  await showViewport();

  expect(getState()).toMatchObject({
    roofs: NO_POLYGONS,
    shadows: ONE_POLYGON,
  });
});

test('draws the first tiles while the others are loading', async () => {
  const { shadowLayer, network, getState } = await setUp();
  network.setLatencyMs(1000);

  shadowLayer.setViewport(getViewport(2500));
  await jest.advanceTimersByTimeAsync(1900);

  expect(getState()).toMatchObject({ status: 'loading', shadows: ONE_POLYGON });
});

test('draws for the slider what it draws when that time comes', async () => {
  const { shadowLayer, showViewport, clock, getState } = await setUp();
  await showViewport();
  const currentShadows = getState().shadows;

  shadowLayer.setTimeOffsetMs(HOUR_MS);
  const previewedShadows = getState().shadows;
  shadowLayer.setTimeOffsetMs(0);
  clock.advanceBy(HOUR_MS);

  expect(previewedShadows).not.toEqual(currentShadows);
  expect(previewedShadows).toEqual(getState().shadows);
});

test('keeps the roofs object when only the time changes', async () => {
  const { shadowLayer, showViewport, getState } = await setUp();
  await showViewport();
  const { roofs } = getState();

  shadowLayer.setTimeOffsetMs(5 * MINUTE_MS);

  expect(getState().roofs).toBe(roofs);
});

test('does not redraw after a slight pan', async () => {
  const { showViewport, getState } = await setUp();
  await showViewport();
  const state = getState();

  await showViewport(getViewport(400, 20));

  expect(getState()).toBe(state);
});

test('does not redraw in the background', async () => {
  const { showViewport, appLifecycle, clock, getState } = await setUp();
  await showViewport();
  const state = getState();
  appLifecycle.setForeground(false);

  clock.advanceBy(HOUR_MS);

  expect(getState()).toBe(state);
});

test('does not redraw while no map is on screen', async () => {
  const { shadowLayer, showViewport, clock, getState } = await setUp();
  await showViewport();
  const state = getState();
  shadowLayer.setViewport(null);

  clock.advanceBy(HOUR_MS);

  expect(getState()).toBe(state);
});

test('finishes an interrupted load when the map returns', async () => {
  const { shadowLayer, showViewport, getState } = await setUp();
  shadowLayer.setViewport(getViewport());
  shadowLayer.setViewport(null);
  await jest.runAllTimersAsync();

  await showViewport();

  expect(getState().status).toBe('ready');
});

test('draws roofs and no shadows at night', async () => {
  const { showViewport, clock, getState } = await setUp();
  clock.advanceBy(8 * HOUR_MS);

  await showViewport();

  expect(getState()).toMatchObject({
    status: 'night',
    isNight: true,
    roofs: ONE_POLYGON,
    shadows: NO_POLYGONS,
  });
});

test('requests nothing when zoomed out too far', async () => {
  const { showViewport, fetchBuildings, getState } = await setUp();

  await showViewport(getViewport(3100));

  expect(getState().status).toBe('zoomedOut');
  expect(fetchBuildings).not.toHaveBeenCalled();
});

test('draws the cached tiles offline and reports the missing ones', async () => {
  const { tileLoader, showViewport, network, getState } = await setUp();
  await settle(
    tileLoader.loadArea({ streetTiles: [], buildingTiles: [CENTER_TILE] }),
  );
  tileLoader.reset();
  network.setOnline(false);

  await showViewport();

  expect(getState()).toMatchObject({
    status: 'failed',
    failure: 'offline',
    shadows: ONE_POLYGON,
  });
});

test('loads the missing tiles when the connection returns', async () => {
  const { showViewport, network, getState } = await setUp();
  network.setOnline(false);
  await showViewport();

  network.setOnline(true);
  await jest.runAllTimersAsync();

  expect(getState().status).toBe('ready');
});

test('loads the missing tiles on retry', async () => {
  const { shadowLayer, showViewport, network, getState } = await setUp();
  network.setFailure('buildings', 'refused');
  await showViewport();
  network.setFailure('buildings', undefined);

  shadowLayer.retry();
  await jest.runAllTimersAsync();

  expect(getState()).toMatchObject({ status: 'ready', failure: null });
});

test('draws a tile that failed for the map once a plan has loaded it', async () => {
  const { tileLoader, showViewport, network, getState } = await setUp();
  network.setFailure('buildings', 'refused');
  await showViewport();
  network.setFailure('buildings', undefined);

  await settle(
    tileLoader.loadArea({ streetTiles: [], buildingTiles: [CENTER_TILE] }),
  );

  expect(getState().shadows).toMatchObject(ONE_POLYGON);
});

test('is empty after a reset', async () => {
  const { shadowLayer, showViewport, getState } = await setUp();
  await showViewport();

  shadowLayer.reset();

  expect(getState()).toMatchObject({
    roofs: NO_POLYGONS,
    shadows: NO_POLYGONS,
  });
});
