/** Loads what the first screen needs, then starts the background work. */
import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../context/RuntimeContext';
import { FONT_ASSETS } from '../theme';

/** `status` is 'loading', 'ready' or 'failed'. `loadProgress` is set during an index rebuild. */
export function useStartup() {
  const runtime = useRuntime();
  const [status, setStatus] = useState('loading');
  const loadProgress = useStore(runtime.drawingStore, (state) => state.loadProgress);
  const hasContent = status !== 'loading' || loadProgress !== null;

  useEffect(() => {
    if (status !== 'loading') return;
    Promise.all([loadFonts(FONT_ASSETS), runtime.loadState()]).then(
      () => setStatus('ready'),
      (error) => {
        console.error('Startup failed', error);
        setStatus('failed');
      },
    );
  }, [runtime, status]);

  useEffect(() => {
    return status === 'ready' ? runtime.startBackgroundWork() : undefined;
  }, [runtime, status]);

  useEffect(() => {
    if (hasContent) hideSplashScreen();
  }, [hasContent]);

  return { status, loadProgress, retryStartup: () => setStatus('loading') };
}
