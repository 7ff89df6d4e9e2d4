/** Derives the streak from the days that have a drawing. */

const MS_PER_DAY = 86_400_000;

// A date-only ISO string parses as UTC, where every day has the same length. dayjs would
// allocate several objects for each of thousands of keys.
function getEpochDay(dayKey) {
  return Date.parse(dayKey) / MS_PER_DAY;
}

function countRunEndingAt(markedDays, lastDay) {
  let dayCount = 0;
  while (markedDays.has(lastDay - dayCount)) dayCount += 1;
  return dayCount;
}

/**
 * `markedDayKeys` may be unsorted and hold duplicates. A key after `todayKey`, left by travel or
 * a changed clock, counts for `longest` and `lastDrawnDay` but not for `current`.
 * `lastDrawnDay` is null when no day is marked.
 */
export function computeStreak(markedDayKeys, todayKey) {
  const markedDays = new Set(markedDayKeys.map(getEpochDay));
  const today = getEpochDay(todayKey);
  const current = countRunEndingAt(markedDays, markedDays.has(today) ? today : today - 1);

  let longest = 0;
  for (const day of markedDays) {
    if (!markedDays.has(day + 1)) longest = Math.max(longest, countRunEndingAt(markedDays, day));
  }

  const lastDrawnDay = markedDayKeys.reduce(
    (latestKey, dayKey) => (dayKey > latestKey ? dayKey : latestKey),
    markedDayKeys[0] ?? null,
  );
  return { current, longest, lastDrawnDay };
}
