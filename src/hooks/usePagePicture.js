/** A saved drawing's page as a Skia picture, at full resolution. */
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { recordPicture } from '../rendering/recordPicture';
import { renderPage } from '../rendering/renderPage';
import { getPageKey } from '../storage/images/imageKeys';
import { useAsyncTask } from './useAsyncTask';

/** The UI thread can still draw a picture for a few frames after React has replaced it. */
const DISPOSE_DELAY_MS = 500;

/**
 * Returns `{ picture, progress, error }`. `picture` is in page units, and null until it shows
 * `summary`. Nothing is loaded while another screen covers the caller's.
 */
export function usePagePicture(summary) {
  const { drawingImages } = useRuntime();
  const isFocused = useIsFocused();
  const [loadedPage, setLoadedPage] = useState(null);
  const pageKey = getPageKey(summary);
  const isCurrent = loadedPage?.pageKey === pageKey;

  async function loadPicture(options) {
    const strokeLayer = await drawingImages.loadStrokeLayer(summary, options);
    if (!options.signal.aborted) {
      const picture = recordPicture((canvas) => renderPage(canvas, { page: summary, strokeLayer }));
      setLoadedPage({ pageKey, picture });
    }
    strokeLayer.dispose();
  }

  const { progress, error } = useAsyncTask(isFocused && !isCurrent ? pageKey : null, loadPicture);

  useEffect(() => {
    if (!loadedPage) return undefined;
    return () => setTimeout(() => loadedPage.picture.dispose(), DISPOSE_DELAY_MS);
  }, [loadedPage]);

  return { picture: isCurrent ? loadedPage.picture : null, progress, error };
}
