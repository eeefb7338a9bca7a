import { getReminderTimeMs } from '../../../src/lib/reminder/reminderTime';
import { setTimeZone } from '../../support/timeZone';

beforeEach(() => setTimeZone('Europe/Berlin'));

test.each([
  ['in daytime', '2026-09-10T15:20', '2026-09-13T15:20'],
  ['before daytime', '2026-09-10T06:00', '2026-09-13T10:00'],
  ['after daytime', '2026-09-10T18:00', '2026-09-14T10:00'],
  ['before summer time begins', '2026-03-25T21:00', '2026-03-29T10:00'],
  ['before winter time begins', '2026-10-23T15:00', '2026-10-26T14:00'],
])(
  'a walk that ends %s, at %s, is followed by a reminder at %s',
  (_, walkEnd, expected) => {
    const lastWalkAt = Date.parse(walkEnd);

    expect(
      getReminderTimeMs({ lastWalkAt, enabledAt: 0, nowMs: lastWalkAt }),
    ).toBe(Date.parse(expected));
  },
);

test('counts from a recent walk that came before switching on', () => {
  const nowMs = Date.parse('2026-09-10T12:00');
  const lastWalkAt = Date.parse('2026-09-08T12:00');

  expect(getReminderTimeMs({ lastWalkAt, enabledAt: nowMs, nowMs })).toBe(
    Date.parse('2026-09-11T12:00'),
  );
});

test.each([
  ['there is no walk', null],
  ['the pet is already quiet', Date.UTC(2026, 0)],
])('counts from switching on when %s', (_, lastWalkAt) => {
  const nowMs = Date.parse('2026-09-10T12:00');

  expect(getReminderTimeMs({ lastWalkAt, enabledAt: nowMs, nowMs })).toBe(
    Date.parse('2026-09-13T12:00'),
  );
});

test('gives no time once the 72 hours have passed', () => {
  const lastWalkAt = Date.parse('2026-09-10T12:00');
  const nowMs = Date.parse('2026-09-13T12:00');

  expect(getReminderTimeMs({ lastWalkAt, enabledAt: 0, nowMs })).toBeNull();
});
