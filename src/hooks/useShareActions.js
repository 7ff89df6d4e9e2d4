/** Hands an image or a blot's number to the system share sheet, one share at a time. */
import { useRef, useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { useDisplayToast } from '../context/ToastsContext';
import { writeExportFile } from '../sharing/exportFiles';
import { formatNumberMessage } from '../sharing/formatNumberMessage';

const FAILURE_MESSAGES = {
  image: "Couldn't share the image. Please try again.",
  number: "Couldn't send the number. Please try again.",
};
/** Android resolves a text share before its chooser has appeared, so a second tap still lands. */
const DOUBLE_PRESS_INTERVAL_MS = 700;

/** `activeShare` is 'image', 'number' or null. `anchor` is the pressed view. */
export function useShareActions() {
  const { sharing, fileStorage } = useRuntime().services;
  const displayToast = useDisplayToast();
  const [activeShare, setActiveShare] = useState(null);
  // A second press can arrive before the render that disables its button.
  const isSharing = useRef(false);
  const lastSendMs = useRef(-Infinity);

  async function runShare(kind, share) {
    if (isSharing.current) return;
    isSharing.current = true;
    setActiveShare(kind);
    try {
      await share();
    } catch (error) {
      // An abort means that the user closed the sheet or changed the image while it rendered.
      if (error.name !== 'AbortError') displayToast(FAILURE_MESSAGES[kind], 'error');
    } finally {
      isSharing.current = false;
      setActiveShare(null);
    }
  }

  function shareImage(getExport, anchor) {
    runShare('image', async () => {
      const { fileName, bytes } = await getExport();
      const fileUri = await writeExportFile(fileStorage.cache, fileName, bytes);
      await sharing.shareImage({ fileUri, fileName, anchor });
    });
  }

  function sendNumber(blot, anchor) {
    if (performance.now() - lastSendMs.current < DOUBLE_PRESS_INTERVAL_MS) return;
    lastSendMs.current = performance.now();
    runShare('number', () => sharing.shareText({ text: formatNumberMessage(blot), anchor }));
  }

  return { activeShare, shareImage, sendNumber };
}
