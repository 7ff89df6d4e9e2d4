/** Changes the local time zone until the end of the current test. */
import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of process.env; only the real one resets Node's time zone.
const { env } = runInThisContext('process');
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

export function setTimeZone(timeZone) {
  env.TZ = timeZone;
}

afterEach(() => setTimeZone(initialTimeZone));
