/** Reads the current local day, in the time zone that the device has now. */
import { getDayKey } from './getDayKey';

/** More than the 32 intervals that Hermes's LocalTimeOffsetCache holds. */
const PROBE_YEAR_COUNT = 40;
/** Every probe is in the past, so none extends the cached interval around today. */
const FIRST_PROBE_YEAR = 1980;

/**
 * Hermes caches UTC offsets and notices another time zone only on a cache miss. Its own reset,
 * `resetTimezoneCache`, is C++ that React Native never calls, so this evicts every cached offset.
 */
function refreshTimeZone() {
  for (let index = 0; index < PROBE_YEAR_COUNT; index += 1) {
    new Date(Date.UTC(FIRST_PROBE_YEAR + index, 0)).getTimezoneOffset();
  }
}

/** Also moves every later local date and time in this JavaScript runtime to the current zone. */
export function getTodayKey() {
  refreshTimeZone();
  return getDayKey(new Date());
}
