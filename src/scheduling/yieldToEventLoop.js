/** Separates the steps of a long job, so that touches and frames run between them. */

/** React Native's AbortSignal has no method of this name. */
export function throwIfAborted(signal) {
  if (!signal?.aborted) return;
  const error = new Error('signal is aborted');
  error.name = 'AbortError';
  throw error;
}

/**
 * On a phone this waits for the next frame, and on Android also for the foreground. Rejects with
 * an 'AbortError' when `signal` is aborted, without waiting if it already is.
 */
export async function yieldToEventLoop(signal) {
  throwIfAborted(signal);
  await new Promise((resolve) => setTimeout(resolve, 0));
  throwIfAborted(signal);
}
