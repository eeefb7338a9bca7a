import {
  createTestServices,
  startControllers,
} from '../../support/testServices';
import { waitForPendingWork } from '../../support/waitForPendingWork';

test('watches nothing in the background without a walk', async () => {
  const services = await createTestServices();
  await startControllers(services);

  services.appLifecycle.setForeground(false);

  expect(services.locationProvider.getWatchMode()).toBeNull();
});

test('forgets the fix when access is revoked', async () => {
  const services = await createTestServices();
  const { location } = await startControllers(services);

  services.appLifecycle.setForeground(false);
  services.permissions.setAccess('denied');
  services.appLifecycle.setForeground(true);
  await waitForPendingWork();

  expect(location.store.getState()).toEqual({ access: 'denied', fix: null });
});

test('restarts a walk’s watch when access becomes precise', async () => {
  const services = await createTestServices({
    scenarios: ['location-approximate'],
  });
  const { location } = await startControllers(services);
  location.setWalkTracking(true);
  const watchLocation = jest.spyOn(services.locationProvider, 'watchLocation');

  services.permissions.setAccess('precise');
  await location.requestAccess();

  expect(watchLocation).toHaveBeenCalledWith('walk', expect.any(Function));
});
