/** Limits a callback to one call a frame, without delaying the first call. */

export function throttleToFrameRate(callback) {
  let hasRunThisFrame = false;
  let isCallPending = false;

  return function runThrottled() {
    isCallPending = hasRunThisFrame;
    if (hasRunThisFrame) return;
    hasRunThisFrame = true;
    requestAnimationFrame(() => {
      hasRunThisFrame = false;
      if (isCallPending) runThrottled();
    });
    callback();
  };
}
