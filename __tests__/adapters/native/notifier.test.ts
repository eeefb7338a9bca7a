import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { createNotifier } from '../../../src/adapters/native/notifier';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const REMINDER = {
  channelName: 'Reminders',
  title: 'Your fox is resting',
  body: 'A short walk would wake it.',
  deliverAtMs: Date.UTC(2030, 0, 1, 11),
};
const createTrigger = jest.mocked(notifee.createTriggerNotification);

afterEach(() => jest.clearAllMocks());

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
] as const)('maps the status %s to %s', async (statusName, expected) => {
  jest.mocked(notifee.requestPermission).mockResolvedValueOnce({
    ...(await notifee.getNotificationSettings()),
    authorizationStatus: AuthorizationStatus[statusName],
  });

  expect(await createNotifier().requestPermission()).toBe(expected);
});

test('schedules without an exact alarm', async () => {
  await createNotifier().scheduleReminder(REMINDER);

  const [, trigger] = createTrigger.mock.calls[0];
  expect(trigger).toEqual({ type: 0, timestamp: REMINDER.deliverAtMs });
});

test('posts to a channel that it has created', async () => {
  await createNotifier().scheduleReminder(REMINDER);

  const [{ android }] = createTrigger.mock.calls[0];
  expect(notifee.createChannel).toHaveBeenCalledWith({
    id: android?.channelId,
    name: 'Reminders',
  });
});

test('replaces the earlier reminder by reusing its id', async () => {
  const notifier = createNotifier();

  await notifier.scheduleReminder(REMINDER);
  await notifier.scheduleReminder(REMINDER);

  const ids = createTrigger.mock.calls.map(([{ id }]) => id);
  expect(ids).toEqual([expect.any(String), ids[0]]);
});

test('cancels the scheduled reminder', async () => {
  const notifier = createNotifier();
  await notifier.scheduleReminder(REMINDER);

  await notifier.cancelReminder();

  const [{ id }] = createTrigger.mock.calls[0];
  expect(notifee.cancelNotification).toHaveBeenCalledWith(id);
});
