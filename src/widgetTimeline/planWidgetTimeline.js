/** Decides what the home screen widgets of both platforms show on each day. */
import { TODAY_LINK } from '../blot/blotLinks';
import { formatBlotLabel } from '../blot/blotReference';
import { getBlotNumber } from '../blot/getBlotNumber';
import { computeStreak } from '../calendar/computeStreak';
import { addDays, formatDayKey } from '../calendar/dayKeys';
import { getMarkedDayKeys } from '../calendar/getMarkedDayKeys';
import { getWeekDayKeys } from '../calendar/getWeekDayKeys';
import { findLatestDrawing } from '../drawing/findLatestDrawing';

/** Today and two weeks. The iOS extension loads every entry's image within about 30 MB. */
const TIMELINE_DAY_COUNT = 15;
export const IMAGE_DIRECTORY = 'images';

/** Shown whenever the day's blot is not known. It has no image and no number. */
export const UNDATED_ENTRY = {
  title: 'Blotling',
  caption: 'A new blot is waiting.',
  accessibilityLabel: 'Blotling. A new blot is waiting.',
  url: TODAY_LINK,
};

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

function describeImage(blotNumber, summary) {
  if (!summary) return { imagePath: `${IMAGE_DIRECTORY}/blot-${blotNumber}.png` };
  return {
    imagePath: `${IMAGE_DIRECTORY}/drawing-${summary.headRevisionId}.png`,
    drawingId: summary.id,
  };
}

function createEntry({ dayKey, summary, markedDayKeys }) {
  const blotNumber = getBlotNumber(dayKey);
  const { current } = computeStreak(markedDayKeys, dayKey);
  const heading = summary ? 'Your drawing' : "Today's blot";
  const title = formatBlotLabel({ blotNumber });
  const streakText = current > 0 ? `${current}-day streak` : 'What do you see?';
  return {
    dayKey,
    blotNumber,
    ...describeImage(blotNumber, summary),
    heading,
    title,
    caption: formatDayKey(dayKey, 'ddd D MMMM'),
    streakText,
    weekDays: getWeekDayKeys(dayKey).map((weekDayKey, index) => ({
      initial: WEEKDAY_INITIALS[index],
      isMarked: weekDayKey <= dayKey && markedDayKeys.includes(weekDayKey),
      isToday: weekDayKey === dayKey,
    })),
    accessibilityLabel: `${heading}, number ${blotNumber}. ${streakText}`,
    url: TODAY_LINK,
  };
}

/**
 * Returns one entry a day from `todayKey`, then the undated entry. `hasThumbnail(summary)` says
 * whether a drawing can be shown yet. No value is null: iOS stores entries as a property list.
 */
export function planWidgetTimeline({ todayKey, summaries, hasThumbnail }) {
  const markedDayKeys = getMarkedDayKeys(summaries);
  const entries = Array.from({ length: TIMELINE_DAY_COUNT }, (_, dayOffset) => {
    const dayKey = addDays(todayKey, dayOffset);
    const latestSummary = findLatestDrawing(summaries, { blotNumber: getBlotNumber(dayKey) });
    const summary = latestSummary && hasThumbnail(latestSummary) ? latestSummary : undefined;
    return createEntry({ dayKey, summary, markedDayKeys });
  });
  return [...entries, { ...UNDATED_ENTRY, dayKey: addDays(todayKey, TIMELINE_DAY_COUNT) }];
}
