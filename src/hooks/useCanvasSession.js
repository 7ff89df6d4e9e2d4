/** Opens the Canvas's drawing, and saves it on unmount. */
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { useDisplayToast } from '../context/ToastsContext';
import { createDrawing } from '../drawing/createDrawing';
import { createSummary } from '../drawing/createSummary';
import { getDrawingErrorMessage } from '../drawing/getDrawingErrorMessage';
import { createCanvasSession } from '../runtime/createCanvasSession';
import { useSharedPicture } from './useSharedPicture';

const UNSAVED_MESSAGE = "Your drawing isn't saved yet. Free up some space and keep Blotling open.";

async function loadDrawing({ drawingStore, drawingImages }, { drawingId, blot, transform }) {
  if (!drawingId) {
    const drawing = createDrawing({ id: randomUUID(), blot, creationDate: new Date() });
    return { drawing: { ...drawing, ...transform }, strokeLayer: null };
  }
  const drawing = await drawingStore.readDrawing(drawingId);
  const strokeLayer = await drawingImages.readCachedStrokeLayer(createSummary(drawing));
  return { drawing, strokeLayer };
}

/**
 * `routeParams` is `{ drawingId }` or `{ blot, transform }`. Returns `picture`, a shared value of
 * the rendered page, with `session` or `errorMessage` once loading has ended.
 */
export function useCanvasSession(routeParams) {
  const runtime = useRuntime();
  const displayToast = useDisplayToast();
  const [picture, setPicture] = useSharedPicture();
  const [result, setResult] = useState({});
  // A link can reopen the same drawing, which must first be saved by the session that it replaces.
  const closePromiseRef = useRef(null);

  useEffect(() => {
    let isCancelled = false;
    let session = null;
    const onPicture = (nextPicture) => {
      if (isCancelled) nextPicture.dispose();
      else setPicture(nextPicture);
    };
    Promise.resolve(closePromiseRef.current)
      .then(() => loadDrawing(runtime, routeParams))
      .then(({ drawing, strokeLayer }) => {
        if (!isCancelled) {
          session = createCanvasSession({ runtime, drawing, strokeLayer, onPicture });
          setResult({ routeParams, session });
        }
        strokeLayer?.dispose();
      })
      .catch((error) => {
        if (isCancelled) return;
        setResult({ routeParams, errorMessage: getDrawingErrorMessage(error.code) });
      });
    return () => {
      isCancelled = true;
      if (!session) return;
      closePromiseRef.current = session.closeSession().then((isSaved) => {
        if (!isSaved) displayToast(UNSAVED_MESSAGE, 'error');
      });
    };
  }, [runtime, routeParams, setPicture, displayToast]);

  const { session, errorMessage } = result.routeParams === routeParams ? result : {};
  return { session, errorMessage, picture };
}
