/** A drawing's title as typed. It is saved after a pause, and on every exit from the screen. */
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { useDisplayToast } from '../context/ToastsContext';
import { limitTitle } from '../drawing/titles';
import { trimText } from '../text/characters';

/** Each save is a revision that sync uploads, so keystrokes are batched. */
const SAVE_DELAY_MS = 1500;
const SAVE_ERROR_MESSAGE = "Couldn't save the title. Your device may be full.";

export function useDrawingTitle({ id, title: storedTitle }) {
  const { drawingStore, lifecycleStore } = useRuntime();
  const displayToast = useDisplayToast();
  const [draft, setDraft] = useState(null);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const typedTextRef = useRef('');
  const isDirtyRef = useRef(false);

  const saveTitle = useCallback(async () => {
    if (!isDirtyRef.current) return;
    isDirtyRef.current = false;
    const title = trimText(typedTextRef.current);
    try {
      await drawingStore.updateDrawing(id, { title });
      // A draft that ends in a space stays, or the space would vanish between two words.
      setDraft((currentDraft) => (currentDraft === title ? null : currentDraft));
      setHasSaveFailed(false);
    } catch (error) {
      if (error.code === 'missing') return;
      isDirtyRef.current = true;
      setHasSaveFailed(true);
      displayToast(SAVE_ERROR_MESSAGE, 'error');
    }
  }, [drawingStore, displayToast, id]);

  useEffect(() => {
    if (draft === null) return undefined;
    const timeoutId = setTimeout(saveTitle, SAVE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [draft, saveTitle]);

  // Leaving the foreground saves; returning to it retries a save that failed.
  useEffect(() => lifecycleStore.subscribe(saveTitle), [lifecycleStore, saveTitle]);

  // The cleanup runs both when another screen covers this one and when it unmounts.
  useFocusEffect(useCallback(() => saveTitle, [saveTitle]));

  function setTitle(text) {
    typedTextRef.current = limitTitle(text);
    isDirtyRef.current = true;
    setDraft(typedTextRef.current);
  }

  return { title: draft ?? storedTitle, hasSaveFailed, setTitle, saveTitle };
}
