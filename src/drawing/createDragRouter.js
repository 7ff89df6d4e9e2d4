/** Gives an editor one drag at a time. A stylus takes priority: the finger was then a palm. */

/**
 * Android cancels a resting palm when a stylus comes near, before the stylus lands. A cancelled
 * finger drag therefore stays on screen for this long before it is recorded.
 */
const CANCELLED_DRAG_TIMEOUT_MS = 600;

/**
 * Returns `routeDragEvent({ source, phase, samples }, createDrag)`. `source` is 'finger' or
 * 'stylus'. `phase` is 'start', 'move', 'end', 'cancel' (the system took the touch; the drag is
 * kept) or 'discard' (the touch began a multi-finger gesture).
 */
export function createDragRouter(editor) {
  let activeSource = null;
  let timeoutId;

  function finishDrag() {
    activeSource = null;
    editor.finishDrag();
  }

  function discardDrag() {
    activeSource = null;
    editor.discardDrag();
  }

  function startDrag(source, createDrag) {
    if (source === 'finger' && activeSource === 'stylus') return;
    if (source === 'stylus' && activeSource === 'finger') discardDrag();
    clearTimeout(timeoutId);
    activeSource = source;
    editor.startDrag(createDrag);
  }

  return function routeDragEvent({ source, phase, samples }, createDrag) {
    if (phase === 'start') startDrag(source, createDrag);
    if (source !== activeSource) return;
    if (samples.length > 0) editor.extendDrag(samples);

    if (phase === 'discard') {
      discardDrag();
    } else if (phase === 'cancel' && source === 'finger') {
      timeoutId = setTimeout(finishDrag, CANCELLED_DRAG_TIMEOUT_MS);
    } else if (phase === 'cancel' || phase === 'end') {
      finishDrag();
    }
  };
}
