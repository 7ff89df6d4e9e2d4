/** Sync's status, and the actions that Settings offers on it. */
import { useStore } from 'zustand';
import { useRuntime } from '../context/RuntimeContext';
import { useDisplayToast } from '../context/ToastsContext';

export function useSync() {
  const { services, syncEngine } = useRuntime();
  const { cloudStorage } = services;
  const displayToast = useDisplayToast();
  const syncState = useStore(syncEngine);

  function changeLocation(applyChange, failureMessage) {
    return applyChange().then(syncEngine.restartSync, () => displayToast(failureMessage, 'error'));
  }

  return {
    ...syncState,
    provider: cloudStorage.provider,
    retrySync: syncEngine.restartSync,
    chooseDirectory: () =>
      changeLocation(cloudStorage.chooseDirectory, "That folder can't be used. Try another one."),
    disconnectDirectory: () =>
      changeLocation(cloudStorage.disconnectDirectory, "That change couldn't be saved. Try again."),
  };
}
