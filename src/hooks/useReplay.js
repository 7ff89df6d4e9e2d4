/** Plays a stored drawing for as long as the caller is mounted. */
import { useEffect, useEffectEvent } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { useDisplayToast } from '../context/ToastsContext';
import { getDrawingErrorMessage } from '../drawing/getDrawingErrorMessage';
import { startReplay } from '../sharing/startReplay';
import { useAsyncTask } from './useAsyncTask';
import { useSharedPicture } from './useSharedPicture';

/** Returns a shared value that holds the current frame's picture. */
export function useReplay(drawingId, onEnd) {
  const { drawingStore } = useRuntime();
  const displayToast = useDisplayToast();
  const [picture, setPicture] = useSharedPicture();
  const endReplay = useEffectEvent(onEnd);
  const { value: drawing, error } = useAsyncTask(drawingId, () =>
    drawingStore.readDrawing(drawingId),
  );

  useEffect(() => {
    if (!drawing) return undefined;
    return startReplay(drawing, { onPicture: setPicture, onEnd: () => endReplay() });
  }, [drawing, setPicture]);

  useEffect(() => {
    if (!error) return;
    displayToast(getDrawingErrorMessage(error.code), 'error');
    endReplay();
  }, [error, displayToast]);

  return picture;
}
