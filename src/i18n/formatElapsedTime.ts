import { SECOND_MS } from '../lib/time/durations';

const padToTwoDigits = (value: number) => String(value).padStart(2, '0');

/** Formats a duration as a stopwatch does: "5:12", or "1:05:12" from one hour. */
export function formatElapsedTime(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / SECOND_MS);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padToTwoDigits(totalSeconds % 60);
  return hours === 0
    ? `${minutes}:${seconds}`
    : `${hours}:${padToTwoDigits(minutes)}:${seconds}`;
}
