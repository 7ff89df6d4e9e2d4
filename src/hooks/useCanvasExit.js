/** Blocks every navigation away from the Canvas until the drawing is saved. */
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/** `isExitBlocked` is true after a save has failed during an exit, until the user decides. */
export function useCanvasExit(session) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isSavingRef = useRef(false);

  // Dispatching the prevented action again passes this guard.
  usePreventRemove(true, async ({ data: { action } }) => {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    const isSaved = await session.saveSession();
    isSavingRef.current = false;
    if (isSaved) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function finishDrawing() {
    session.editor.finishDrag();
    const { id, strokes } = session.editor.getDrawing();
    if (strokes.length > 0) navigation.replace('Result', { drawingId: id });
    else navigation.goBack();
  }

  function exitWithoutSaving() {
    session.discardChanges();
    setBlockedAction(null);
    // "Done" leads to Result, which would have nothing to show.
    if (blockedAction.payload?.name === 'Result') navigation.goBack();
    else navigation.dispatch(blockedAction);
  }

  return {
    finishDrawing,
    isExitBlocked: blockedAction !== null,
    cancelExit: () => setBlockedAction(null),
    exitWithoutSaving,
  };
}
