/** Plays a stored drawing for as long as the caller is mounted. */
import { useEffect, useEffectEvent, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useRuntime } from '../context/RuntimeContext';
import { useDisplayToast } from '../context/ToastsContext';
import { getDrawingErrorMessage } from '../drawing/getDrawingErrorMessage';
import { createEmptyPicture } from '../rendering/recordPicture';
import { startReplay } from '../sharing/startReplay';
import { useAsyncTask } from './useAsyncTask';

/** Returns a shared value that holds the current frame's picture. */
export function useReplay(drawingId, onEnd) {
  const { drawingStore } = useRuntime();
  const displayToast = useDisplayToast();
  const [emptyPicture] = useState(createEmptyPicture);
  const picture = useSharedValue(emptyPicture);
  const endReplay = useEffectEvent(onEnd);
  const { value: drawing, error } = useAsyncTask(drawingId, () =>
    drawingStore.readDrawing(drawingId),
  );

  useEffect(() => {
    if (!drawing) return undefined;
    return startReplay(drawing, {
      onPicture: (nextPicture) => picture.set(nextPicture),
      onEnd: () => endReplay(),
    });
  }, [drawing, picture]);

  useEffect(() => {
    if (!error) return;
    displayToast(getDrawingErrorMessage(error.code), 'error');
    endReplay();
  }, [error, displayToast]);

  return picture;
}
