/** The `blotling://today` and `blotling://blot/<number or code>` links. */
import { parseBlotInput } from './parseBlotInput';

/** Has no number, so a widget that is late to update still opens the current blot. */
export const TODAY_LINK = 'blotling://today';

const LINK_PATTERN = /^blotling:\/\/(?:today|blot\/([^/?#]*))\/?(?:[?#]|$)/i;

/** Returns what `parseBlotInput` returns, or null when `url` is not a link to a blot. */
export function parseBlotLink(url, todayNumber) {
  const match = LINK_PATTERN.exec(url);
  if (!match) return null;
  const blotText = match[1];
  return blotText === undefined ? { blotNumber: todayNumber } : parseBlotInput(blotText);
}
