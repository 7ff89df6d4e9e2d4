/** Shows a changing Skia picture without a React render, and frees each one that it replaces. */
import { useCallback, useEffect, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { createEmptyPicture } from '../rendering/recordPicture';

/** A screen stays visible for its exit transition after React has unmounted it. */
export const UNMOUNT_DISPOSAL_DELAY_MS = 500;

// The UI thread throws on a disposed picture, and can fall any number of frames behind. It runs its
// queue in order, so it replies only after the shared value has received the next picture.
function disposeAfterUiQueue(picture) {
  const disposePicture = () => picture.dispose();
  scheduleOnUI(() => scheduleOnRN(disposePicture));
}

/** Returns a shared value for a `Picture`, and a setter that takes ownership of its argument. */
export function useSharedPicture() {
  const [emptyPicture] = useState(createEmptyPicture);
  const picture = useSharedValue(emptyPicture);
  const latestPictureRef = useRef(emptyPicture);
  const timeoutIdRef = useRef(undefined);

  const setPicture = useCallback(
    (nextPicture) => {
      picture.set(nextPicture);
      disposeAfterUiQueue(latestPictureRef.current);
      latestPictureRef.current = nextPicture;
    },
    [picture],
  );

  useEffect(() => {
    // Fast Refresh runs the cleanup without unmounting.
    clearTimeout(timeoutIdRef.current);
    return () => {
      const clearPicture = () => setPicture(createEmptyPicture());
      timeoutIdRef.current = setTimeout(clearPicture, UNMOUNT_DISPOSAL_DELAY_MS);
    };
  }, [setPicture]);

  return [picture, setPicture];
}
