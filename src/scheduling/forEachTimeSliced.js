/** Iterates over a long list without holding the JavaScript thread for a whole frame. */
import { yieldToEventLoop } from './yieldToEventLoop';

const TIME_SLICE_MS = 4;

/** Awaits `visitItem(item, index)` for each item in order, yielding between time slices. */
export async function forEachTimeSliced(items, visitItem) {
  let sliceStartMs = Date.now();
  for (const [index, item] of items.entries()) {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartMs = Date.now();
    }
    await visitItem(item, index);
  }
}
