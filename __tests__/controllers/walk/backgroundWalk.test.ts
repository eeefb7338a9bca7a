import { arrangeWalk } from '../../support/walks';

type Arrangement = Awaited<ReturnType<typeof arrangeWalk>>;

async function walkInBackground(
  { services, walkFor }: Arrangement,
  durationS: number,
): Promise<void> {
  services.appLifecycle.setForeground(false);
  await walkFor(durationS);
  services.appLifecycle.setForeground(true);
  await walkFor(0);
}

function getPausedMs({ controllers }: Arrangement): number | null {
  return controllers.backgroundWalk.store.getState().pausedMs;
}

test('keeps earning in the background, without a notice', async () => {
  const arrangement = await arrangeWalk();

  await walkInBackground(arrangement, 180);

  expect(arrangement.getWalk()?.totals.sunSeconds).toBe(180);
  expect(getPausedMs(arrangement)).toBeNull();
});

test('shows the next turn and the rays in the notification', async () => {
  const { services, walkFor } = await arrangeWalk();

  await walkFor(200);

  expect(services.backgroundTracking.store.getState().notification).toEqual({
    channelName: 'Walk in progress',
    title: 'In 740 m: Turn left onto Lane',
    body: '3 rays so far · to Harbour',
  });
});

test('removes the notification when the walk ends', async () => {
  const { services, controllers } = await arrangeWalk();

  await controllers.walkTracker.endWalk();

  expect(services.backgroundTracking.store.getState().notification).toBeNull();
});

test('reports a system that stops delivering fixes', async () => {
  const arrangement = await arrangeWalk();

  arrangement.services.locationProvider.configure({ hasSignal: false });
  await walkInBackground(arrangement, 180);

  expect(getPausedMs(arrangement)).toBe(180_000);
});

describe('with background tracking denied', () => {
  const arrangeDeniedWalk = () =>
    arrangeWalk({ scenarios: ['background-denied'] });

  test('stops the GPS in the background', async () => {
    const { services } = await arrangeDeniedWalk();

    services.appLifecycle.setForeground(false);

    expect(services.locationProvider.getWatchMode()).toBeNull();
  });

  test('earns only in the foreground', async () => {
    const arrangement = await arrangeDeniedWalk();

    await arrangement.walkFor(60);
    await walkInBackground(arrangement, 40);
    await arrangement.walkFor(60);

    expect(arrangement.getWalk()?.totals.sunSeconds).toBe(120);
  });

  test('says how long the walk paused, even beyond the idle timeout', async () => {
    const arrangement = await arrangeDeniedWalk();

    await walkInBackground(arrangement, 1800);

    expect(getPausedMs(arrangement)).toBe(1_800_000);
  });
});
