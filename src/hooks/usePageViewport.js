/** The page's zoom and pan: live on the UI thread, and committed to React state when a pinch ends. */
import { useEffect, useState } from 'react';
import { PixelRatio } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { FITTED_VIEWPORT, applyPinch, getDpPerPageUnit, getVisibleRect } from '../drawing/viewport';

const RESET_DURATION_MS = 200;

/** `viewport` is a shared value. `updatePinch` and `finishPinch` are worklets. */
export function usePageViewport(session, viewSize) {
  const viewport = useSharedValue(FITTED_VIEWPORT);
  const pinchStartViewport = useSharedValue(FITTED_VIEWPORT);
  const [committedViewport, setCommittedViewport] = useState(FITTED_VIEWPORT);

  useEffect(() => {
    session.setViewport({
      ...getVisibleRect(committedViewport, viewSize),
      pixelsPerUnit: getDpPerPageUnit(committedViewport, viewSize) * PixelRatio.get(),
    });
  }, [session, committedViewport, viewSize]);

  function updatePinch(pinch) {
    'worklet';
    viewport.set(applyPinch(pinchStartViewport.get(), pinch, viewSize));
  }

  function finishPinch() {
    'worklet';
    pinchStartViewport.set(viewport.get());
    scheduleOnRN(setCommittedViewport, viewport.get());
  }

  function resetViewport() {
    viewport.set(withTiming(FITTED_VIEWPORT, { duration: RESET_DURATION_MS }));
    pinchStartViewport.set(FITTED_VIEWPORT);
    setCommittedViewport(FITTED_VIEWPORT);
  }

  return { viewport, committedViewport, updatePinch, finishPinch, resetViewport };
}
