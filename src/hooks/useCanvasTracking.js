/** Records whether the Canvas is the visible screen, so that background work can wait. */
import { useEffect } from 'react';
import { useRuntime } from '../context/RuntimeContext';

/** Returns the navigation container's `onStateChange` handler. */
export function useCanvasTracking() {
  const { lifecycleStore } = useRuntime();

  // The error boundary unmounts the navigator without a state change.
  useEffect(() => () => lifecycleStore.setState({ isCanvasOpen: false }), [lifecycleStore]);

  return ({ routes, index }) => {
    const isCanvasOpen = routes[index].name === 'Canvas';
    if (isCanvasOpen !== lifecycleStore.getState().isCanvasOpen) {
      lifecycleStore.setState({ isCanvasOpen });
    }
  };
}
