/** The text behind "Send number". `parseBlotInput` reads the blot back from the whole message. */
import { formatBlotLabel } from '../blot/blotReference';

export function formatNumberMessage(blot) {
  const question = `What do you see in blot ${formatBlotLabel(blot)}?`;
  return `${question} Draw it in Blotling, then I'll show you mine.`;
}
