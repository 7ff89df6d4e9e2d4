/** Discards a tap that starts as the page appears: the second half of a double press on "Draw". */
import { useEffect, useRef } from 'react';

export const DOUBLE_PRESS_TIMEOUT_MS = 300;

/** Returns `discardEarlyTap(phase)`, to call before `editor` receives each drag event. */
export function useEarlyTapGuard(editor) {
  const isOpeningRef = useRef(true);
  const isEarlyDragRef = useRef(false);

  // A timer, not the clock: it queues behind a touch that is waiting for the first render.
  useEffect(() => {
    const timeoutId = setTimeout(() => {
      isOpeningRef.current = false;
    }, DOUBLE_PRESS_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return function discardEarlyTap(phase) {
    if (phase === 'start') isEarlyDragRef.current = isOpeningRef.current;
    const isTap = phase === 'end' && editor.getState().liveStroke?.points.length === 1;
    if (isTap && isEarlyDragRef.current) editor.discardDrag();
  };
}
