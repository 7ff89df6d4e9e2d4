/** The only way into a Canvas for a blot. */
import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { getBlotNumber } from '../blot/getBlotNumber';
import { getFutureBlotMessage } from '../blot/getFutureBlotMessage';
import { createRandomSeed } from '../blot/randomSeeds';
import { getTodayKey } from '../calendar/getTodayKey';
import { useRuntime } from '../context/RuntimeContext';
import { useDisplayToast } from '../context/ToastsContext';
import { findLatestDrawing } from '../drawing/findLatestDrawing';
import { useDrawingSummaries } from './useDrawingSummaries';
import { useSetting } from './useSetting';
import { useToday } from './useToday';
import { useUnlockGuard } from './useUnlockGuard';

/** Only a new drawing of a past number needs the unlock. */
function planOpening(blot, { summaries, todayNumber, startsNewDrawing }) {
  const continuedSummary = startsNewDrawing ? undefined : findLatestDrawing(summaries, blot);
  const isPast = !blot.randomSeed && blot.blotNumber < todayNumber;
  return { drawingId: continuedSummary?.id, needsUnlock: isPast && !continuedSummary };
}

/**
 * `openBlot(blot, options)` continues the blot's latest drawing unless `startsNewDrawing` is set.
 * `transform` is a new drawing's rotation and flips; `replacesScreen` closes the calling screen.
 */
export function useOpenBlot() {
  const navigation = useNavigation();
  const displayToast = useDisplayToast();
  const { drawingStore } = useRuntime();
  const summaries = useDrawingSummaries();
  const { todayNumber } = useToday();
  const { isLocked, runWhenUnlocked } = useUnlockGuard();
  const [, setLastOpenedBlot] = useSetting('lastOpenedBlot');

  const openBlot = useCallback(
    ({ blotNumber, randomSeed }, { transform, startsNewDrawing, replacesScreen } = {}) => {
      const blot = randomSeed ? { randomSeed } : { blotNumber };
      // Reads the clock: a link can arrive before the foreground event updates `todayNumber`.
      const currentNumber = getBlotNumber(getTodayKey());
      const futureMessage = getFutureBlotMessage(blot, currentNumber);
      const { drawingId, needsUnlock } = planOpening(blot, {
        summaries: drawingStore.getState().summaries,
        todayNumber: currentNumber,
        startsNewDrawing,
      });

      function openCanvas() {
        if (!randomSeed) setLastOpenedBlot(blotNumber);
        const params = drawingId ? { drawingId } : { blot, transform };
        if (replacesScreen) navigation.dispatch(StackActions.replace('Canvas', params));
        else navigation.navigate('Canvas', params);
      }

      if (futureMessage) displayToast(futureMessage);
      else if (needsUnlock) runWhenUnlocked(openCanvas);
      else openCanvas();
    },
    [navigation, displayToast, drawingStore, runWhenUnlocked, setLastOpenedBlot],
  );

  const openRandomBlot = useCallback(
    () =>
      runWhenUnlocked(() =>
        openBlot({ randomSeed: createRandomSeed() }, { startsNewDrawing: true }),
      ),
    [runWhenUnlocked, openBlot],
  );

  const isBlotLocked = useCallback(
    (blot, { startsNewDrawing } = {}) =>
      isLocked && planOpening(blot, { summaries, todayNumber, startsNewDrawing }).needsUnlock,
    [isLocked, summaries, todayNumber],
  );

  return { openBlot, openRandomBlot, isBlotLocked };
}
