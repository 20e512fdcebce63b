import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of process.env, and only the real one changes Node's time zone.
const { env } = runInThisContext('process');
const ORIGINAL_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Sets the time zone until the end of the current test. */
export function setTimeZone(timeZone) {
  env.TZ = timeZone;
}

afterEach(() => setTimeZone(ORIGINAL_TIME_ZONE));
