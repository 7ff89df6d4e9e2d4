/** The drawing library as lists see it: summaries without strokes. */
import { useStore } from 'zustand';
import { useRuntime } from '../context/RuntimeContext';

/** Returns every listable drawing's summary, newest first. */
export function useDrawingSummaries() {
  return useStore(useRuntime().drawingStore, (state) => state.summaries);
}

/** Returns `[{ fileName, errorCode }]` for the drawing files that were refused. */
export function useUnreadableFiles() {
  return useStore(useRuntime().drawingStore, (state) => state.unreadableFiles);
}
