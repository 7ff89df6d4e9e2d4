/** The days that count towards a streak: each day that has a drawing, once. */
export function getMarkedDayKeys(summaries) {
  return [...new Set(summaries.map(({ dayKey }) => dayKey))];
}
