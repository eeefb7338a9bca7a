import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { HOUR_MS } from '../time/durations';

const REMINDER_DELAY_MS = 72 * HOUR_MS;
const DAYTIME_START_HOUR = 10;
const DAYTIME_END_HOUR = 18;

/** Returns the first moment at or after `timeMs` that is in local daytime. */
function deferToDaytime(timeMs: number): number {
  const hour = new Date(timeMs).getHours();
  if (hour >= DAYTIME_START_HOUR && hour < DAYTIME_END_HOUR) {
    return timeMs;
  }
  const day = addDays(startOfDay(timeMs), hour < DAYTIME_START_HOUR ? 0 : 1);
  return setHours(day, DAYTIME_START_HOUR).getTime();
}

interface ReminderInput {
  nowMs: number;
  enabledAt: number;
  lastWalkAt: number | null;
}

/**
 * Returns when to deliver the quiet-pet reminder. The delay counts from the last
 * walk, or from `enabledAt` if the pet was already quiet by then. Returns null once
 * the delay has passed, so that a delivered reminder is never scheduled again.
 */
export function getReminderTimeMs({
  nowMs,
  enabledAt,
  lastWalkAt,
}: ReminderInput): number | null {
  const hasRecentWalk =
    lastWalkAt !== null && lastWalkAt + REMINDER_DELAY_MS > enabledAt;
  const dueAtMs = (hasRecentWalk ? lastWalkAt : enabledAt) + REMINDER_DELAY_MS;
  return dueAtMs > nowMs ? deferToDaytime(dueAtMs) : null;
}
