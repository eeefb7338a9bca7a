import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of `process`, and only the real one's TZ reaches Date.
const { env } = runInThisContext('process') as NodeJS.Process;
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Sets the device's time zone until the end of the test. */
export function setTimeZone(timeZone: string): void {
  env.TZ = timeZone;
}

afterEach(() => setTimeZone(initialTimeZone));
