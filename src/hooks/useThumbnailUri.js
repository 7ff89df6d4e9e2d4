/** A drawing's thumbnail for an Image view. */
import { useIsFocused } from '@react-navigation/native';
import { useRef, useSyncExternalStore } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { getPageKey } from '../storage/images/imageKeys';
import { useAsyncTask } from './useAsyncTask';

/** Returns null unless a current thumbnail is stored. It never renders one. */
export function useCachedThumbnailUri(summary) {
  const { drawingImages } = useRuntime();
  return useSyncExternalStore(drawingImages.subscribe, () =>
    drawingImages.getThumbnailUri(summary),
  );
}

/**
 * Renders a missing thumbnail, but only while the caller's screen is on top: screens under the
 * Canvas stay mounted and receive every autosave. Pass `handleImageError` to the Image.
 */
export function useThumbnailUri(summary) {
  const { drawingImages } = useRuntime();
  const isFocused = useIsFocused();
  const cachedUri = useCachedThumbnailUri(summary);
  const failedUriRef = useRef(null);
  const { value: renderedUri, error } = useAsyncTask(
    isFocused && !cachedUri ? `${summary.id} ${getPageKey(summary)}` : null,
    ({ signal }) => drawingImages.loadThumbnailUri(summary, { signal }),
  );

  // A file is rebuilt once, so that an error with another cause cannot loop.
  function handleImageError() {
    if (!cachedUri || cachedUri === failedUriRef.current) return;
    failedUriRef.current = cachedUri;
    drawingImages.removeThumbnail(summary.id);
  }

  return { uri: cachedUri ?? renderedUri, hasFailed: Boolean(error), handleImageError };
}
