/** Sync's status, and the actions that Settings offers on it. */
import { useStore } from 'zustand';
import { useRuntime } from '../context/RuntimeContext';
import { useDisplayToast } from '../context/ToastsContext';

export function useSync() {
  const { services, syncEngine } = useRuntime();
  const { cloudStorage } = services;
  const displayToast = useDisplayToast();
  const syncState = useStore(syncEngine);

  async function chooseDirectory() {
    try {
      await cloudStorage.chooseDirectory();
      syncEngine.restartSync();
    } catch {
      displayToast("That folder can't be used. Try another one.", 'error');
    }
  }

  async function disconnectDirectory() {
    try {
      await cloudStorage.disconnectDirectory();
      syncEngine.restartSync();
      displayToast('Disconnected. Your drawings stay here, and the folder keeps its copies.');
    } catch {
      displayToast("That change couldn't be saved. Try again.", 'error');
    }
  }

  return {
    ...syncState,
    provider: cloudStorage.provider,
    retrySync: syncEngine.restartSync,
    chooseDirectory,
    disconnectDirectory,
  };
}
