/** Reads and changes one setting. */
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../context/RuntimeContext';
import { useDisplayToast } from '../context/ToastsContext';

/** Returns `[value, setValue]`. When the write fails, the value holds until the app closes. */
export function useSetting(name) {
  const { settingsStore } = useRuntime();
  const displayToast = useDisplayToast();
  const value = useStore(settingsStore, (settings) => settings[name]);
  const setValue = useCallback(
    (nextValue) => {
      settingsStore
        .updateState({ [name]: nextValue })
        .catch(() => displayToast("Couldn't save that setting. Your device may be full.", 'error'));
    },
    [settingsStore, name, displayToast],
  );
  return [value, setValue];
}
