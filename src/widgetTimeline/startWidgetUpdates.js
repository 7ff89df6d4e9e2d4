/** Keeps the widgets' timeline current, at moments when the work delays no launch or stroke. */
import { Mutex } from 'async-mutex';
import { createTimelineWriter } from './createTimelineWriter';
import { planWidgetTimeline } from './planWidgetTimeline';

/** Lets a launch or a screen transition finish first. */
const IDLE_DELAY_MS = 3000;
/** Leaves the JavaScript thread free for input between two images. */
const STEP_INTERVAL_MS = 400;

/** Returns a function that stops the updates. */
export function startWidgetUpdates({ widget, drawingStore, drawingImages, lifecycleStore }) {
  if (!widget.isAvailable) return () => {};

  const writer = createTimelineWriter({ widget, drawingStore, drawingImages });
  const mutex = new Mutex();
  let entries = null;
  let timeoutId;
  let isStopped = false;

  function isPaused() {
    const { isForeground, isCanvasOpen } = lifecycleStore.getState();
    return isStopped || (isForeground && isCanvasOpen);
  }

  async function runStep() {
    if (isPaused()) return;
    entries ??= planWidgetTimeline({
      todayKey: lifecycleStore.getState().todayKey,
      summaries: drawingStore.getState().summaries,
      hasThumbnail: (summary) => drawingImages.getThumbnailUri(summary) !== null,
    });
    const { isComplete } = await writer.writeNextStep(entries);
    if (!isComplete) scheduleStep(STEP_INTERVAL_MS);
  }

  function enqueueStep() {
    // After a failure the widget keeps its last timeline, and the next change tries again.
    mutex.runExclusive(runStep).catch((error) => console.warn('Widget update failed', error));
  }

  function scheduleStep(delayMs) {
    clearTimeout(timeoutId);
    if (isPaused()) return;
    // Timers stop in the background, which is also when the home screen becomes visible.
    if (lifecycleStore.getState().isForeground) timeoutId = setTimeout(enqueueStep, delayMs);
    else enqueueStep();
  }

  function requestUpdate() {
    entries = null;
    scheduleStep(IDLE_DELAY_MS);
  }

  const unsubscribeFunctions = [
    drawingImages.subscribe(requestUpdate),
    drawingStore.subscribe(({ summaries }, previous) => {
      if (summaries !== previous.summaries) requestUpdate();
    }),
    lifecycleStore.subscribe(requestUpdate),
  ];
  requestUpdate();

  return () => {
    isStopped = true;
    clearTimeout(timeoutId);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
