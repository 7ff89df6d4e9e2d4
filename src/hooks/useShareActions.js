/** Passes an image or a blot's number to the system share sheet, once for a double press. */
import { useRef, useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { useDisplayToast } from '../context/ToastsContext';
import { writeExportFile } from '../sharing/exportFiles';
import { formatNumberMessage } from '../sharing/formatNumberMessage';

const DOUBLE_PRESS_INTERVAL_MS = 700;

/** In both actions `anchor` is the pressed view. */
export function useShareActions() {
  const { sharing, fileStorage } = useRuntime().services;
  const displayToast = useDisplayToast();
  const [isSharingImage, setIsSharingImage] = useState(false);
  // A second press can arrive before the render that disables its button.
  const isSharingImageRef = useRef(false);
  const lastSendMsRef = useRef(-Infinity);

  async function shareImage(getExport, anchor) {
    if (isSharingImageRef.current) return;
    isSharingImageRef.current = true;
    setIsSharingImage(true);
    try {
      const { fileName, bytes } = await getExport();
      const fileUri = await writeExportFile(fileStorage.cache, fileName, bytes);
      await sharing.shareImage({ fileUri, fileName, anchor });
    } catch (error) {
      // An abort means that the user closed the sheet or changed the image while it rendered.
      if (error.name === 'AbortError') return;
      displayToast("Couldn't share the image. Please try again.", 'error');
    } finally {
      isSharingImageRef.current = false;
      setIsSharingImage(false);
    }
  }

  // A text share's promise cannot be the guard: Android resolves it before the chooser appears,
  // and iOS leaves it pending when the user picks an app and then cancels there.
  function sendNumber(blot, anchor) {
    if (performance.now() - lastSendMsRef.current < DOUBLE_PRESS_INTERVAL_MS) return;
    lastSendMsRef.current = performance.now();
    sharing
      .shareText({ text: formatNumberMessage(blot), anchor })
      .catch(() => displayToast("Couldn't send the number. Please try again.", 'error'));
  }

  return { isSharingImage, shareImage, sendNumber };
}
