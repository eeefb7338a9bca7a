import {
  createTestServices,
  startControllers,
} from '../../support/testServices';

test('keeps the installId across launches', async () => {
  const services = await createTestServices();
  const firstLaunch = await startControllers(services);
  const { installId } = firstLaunch.settings.store.getState();
  firstLaunch.dispose();

  const { settings } = await startControllers(services);

  expect(installId).toHaveLength(36);
  expect(settings.store.getState().installId).toBe(installId);
});

test('stores both of two concurrent updates', async () => {
  const services = await createTestServices();
  const { settings, dispose } = await startControllers(services);

  await Promise.all([
    settings.update({ units: 'imperial' }),
    settings.update({ defaultGoal: 'shade' }),
  ]);

  dispose();
  const relaunched = await startControllers(services);
  expect(relaunched.settings.store.getState()).toMatchObject({
    units: 'imperial',
    defaultGoal: 'shade',
  });
});

test('keeps the valid fields beside an invalid one', async () => {
  const services = await createTestServices();
  await services.keyValueStore.setItem(
    'settings',
    '{"units":"imperial","themeId":7}',
  );

  const { settings } = await startControllers(services);

  expect(settings.store.getState()).toMatchObject({
    units: 'imperial',
    themeId: 'meadow',
  });
});

test('publishes nothing when the write fails', async () => {
  const services = await createTestServices();
  const { settings } = await startControllers(services);
  jest
    .spyOn(services.keyValueStore, 'setItem')
    .mockRejectedValue(new Error('Disk full'));

  await expect(settings.update({ units: 'imperial' })).rejects.toThrow(
    'Disk full',
  );

  expect(settings.store.getState().units).toBe('metric');
});

test('moves the goal switch when the default goal changes', async () => {
  const { settings, goalSwitch } = await startControllers(
    await createTestServices(),
  );

  await settings.update({ defaultGoal: 'shade' });

  expect(goalSwitch.store.getState().goal).toBe('shade');
});
