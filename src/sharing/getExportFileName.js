/** Names an exported file from its blot or its dates. A title never reaches a path. */
import { getBlotSeed } from '../blot/blotReference';
import { formatDayKey } from '../calendar/dayKeys';
import { getWeekDayKeys } from '../calendar/getWeekDayKeys';
import { SHARE_FORMATS } from '../rendering/share/getFormatLayout';

function getSubjectName(subject, format) {
  if (subject.kind === 'week') return `week-${getWeekDayKeys(subject.dayKey)[0]}`;
  if (subject.kind === 'month') return formatDayKey(subject.dayKey, 'MMMM-YYYY');
  const formatName = SHARE_FORMATS[format].label.toLowerCase().replace(/\W+/g, '-');
  return `${getBlotSeed(subject.summary)}-${formatName}`;
}

export function getExportFileName({ subject, format }) {
  return `Blotling-${getSubjectName(subject, format)}.png`;
}
