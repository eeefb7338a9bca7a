import type { ScenarioName } from '../../../dev/scenarios/arrangeScenarios';
import { storeCompletedWalk } from '../../../dev/scenarios/storeCompletedWalk';
import { DAY_MS } from '../../../src/lib/time/durations';
import {
  createTestServices,
  startControllers,
} from '../../support/testServices';
import { setTimeZone } from '../../support/timeZone';
import { waitForPendingWork } from '../../support/waitForPendingWork';

async function startApp(...scenarios: ScenarioName[]) {
  setTimeZone('UTC');
  const services = await createTestServices({ scenarios });
  const controllers = await startControllers(services);
  await waitForPendingWork();
  const getScheduled = () => services.notifier.store.getState().reminder;
  return { services, getScheduled, ...controllers };
}

test('neither asks for permission nor schedules until switched on', async () => {
  const { services } = await startApp('sun-history');

  expect(services.notifier.store.getState()).toEqual({
    permission: 'undetermined',
    reminder: null,
  });
});

test('schedules the reminder when switched on', async () => {
  const { services, reminder, getScheduled } = await startApp();

  await reminder.setEnabled(true);

  expect(getScheduled()).toMatchObject({
    title: 'Your fox is having a quiet day',
    deliverAtMs: services.clock.getNowMs() + 3 * DAY_MS,
  });
});

test('cancels the reminder when switched off', async () => {
  const { reminder, getScheduled } = await startApp();
  await reminder.setEnabled(true);

  await reminder.setEnabled(false);

  expect(getScheduled()).toBeNull();
});

test('a shade walk reschedules the reminder', async () => {
  const { services, progress, reminder, getScheduled } = await startApp();
  await reminder.setEnabled(true);
  services.clock.advanceBy(DAY_MS);

  const walk = await storeCompletedWalk(services, {
    startedAt: services.clock.getNowMs(),
    goal: 'shade',
    sunSeconds: 0,
  });
  await progress.reload();
  await waitForPendingWork();

  expect(getScheduled()?.deliverAtMs).toBe(walk.endedAt! + 3 * DAY_MS);
});

test('a launch after the delivery schedules no second reminder', async () => {
  const { services, reminder, getScheduled, dispose } = await startApp();
  await reminder.setEnabled(true);
  const deliveredReminder = getScheduled();

  dispose();
  services.clock.advanceBy(4 * DAY_MS);
  await startControllers(services);
  await waitForPendingWork();

  expect(getScheduled()).toBe(deliveredReminder);
});

test('names the pet that the walker has chosen', async () => {
  const { reminder, settings, getScheduled } = await startApp('premium');
  await reminder.setEnabled(true);

  await settings.update({ petType: 'cat' });
  await waitForPendingWork();

  expect(getScheduled()?.title).toBe('Your cat is having a quiet day');
});

test('stays off when the permission is refused', async () => {
  const { reminder, settings } = await startApp('notifications-denied');

  await reminder.setEnabled(true);

  expect(settings.store.getState().notifyQuiet).toBe(false);
});

test('reports a permission that was withdrawn in the system settings', async () => {
  const { services, reminder } = await startApp();
  await reminder.setEnabled(true);

  services.notifier.setPermission('denied');
  services.appLifecycle.setForeground(true);
  await waitForPendingWork();

  expect(reminder.store.getState().isRefused).toBe(true);
});

test('stops reporting the refusal once the system allows notifications', async () => {
  const { services, reminder } = await startApp('notifications-denied');
  await reminder.setEnabled(true);

  services.notifier.setPermission('granted');
  services.appLifecycle.setForeground(true);
  await waitForPendingWork();

  expect(reminder.store.getState().isRefused).toBe(false);
});
