/** Decides when sync runs, and publishes its status. */
import { createStore } from 'zustand/vanilla';
import { getLifecycleChanges } from '../scheduling/getLifecycleChanges';
import { addCallTimeouts } from './addCallTimeouts';
import { CloudError } from './CloudError';
import { createSyncPass } from './createSyncPass';

export const POLL_INTERVAL_MS = 20_000;
const FIRST_RETRY_DELAY_MS = 5_000;
/** Short enough for a drawing to upload within a minute of an outage ending. */
const MAX_RETRY_DELAY_MS = 40_000;

function getNextPassDelayMs(failureCount) {
  if (failureCount === 0) return POLL_INTERVAL_MS;
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

export function createSyncEngine({ network, ...dependencies }) {
  const { drawingStore, lifecycleStore } = dependencies;
  const cloudStorage = addCallTimeouts(dependencies.cloudStorage);
  const syncPass = createSyncPass({ ...dependencies, cloudStorage });
  const { getState, getInitialState, setState, subscribe } = createStore(() => ({
    // 'syncing', 'synced', 'waiting' or 'off'.
    status: 'syncing',
    // While waiting: 'offline', 'unavailable', 'quotaExceeded' or 'deviceStorage'.
    cause: null,
    progress: null,
    lastSyncedAt: null,
    locationName: null,
    skippedFiles: [],
  }));

  let isStarted = false;
  let isConnected = true;
  let isPassRequested = false;
  let isPassCancelled = false;
  let passLoopPromise = null;
  let failureCount = 0;
  let timeoutId;

  function setStatus(status, details) {
    setState({ status, cause: null, progress: null, ...details });
  }

  async function attemptPass() {
    const location = await cloudStorage.getLocation();
    setState({ locationName: location.name });
    if (!isConnected) return setStatus('waiting', { cause: 'offline' });

    const { isComplete, skippedFiles } = await syncPass.runPass({
      location,
      isCancelled: () => isPassCancelled || !isStarted || !isConnected,
      onProgress: (progress) => setStatus('syncing', { progress }),
    });
    failureCount = 0;
    if (isComplete) setStatus('synced', { lastSyncedAt: Date.now(), skippedFiles });
    else isPassRequested = true;
  }

  function handlePassError(error) {
    const cause = error instanceof CloudError ? error.code : 'deviceStorage';
    failureCount += 1;
    if (cause === 'signedOut') setStatus('off', { locationName: null, skippedFiles: [] });
    else setStatus('waiting', { cause });
  }

  async function runRequestedPasses() {
    clearTimeout(timeoutId);
    do {
      isPassRequested = false;
      isPassCancelled = false;
      await attemptPass().catch(handlePassError);
    } while (isPassRequested && isStarted);
    passLoopPromise = null;
    if (isStarted && lifecycleStore.getState().isForeground) {
      timeoutId = setTimeout(requestSync, getNextPassDelayMs(failureCount));
    }
  }

  /** Resolves when a pass that began after this call has ended. Never rejects. */
  async function requestSync() {
    if (!isStarted || drawingStore.getState().status !== 'ready') return;
    isPassRequested = true;
    passLoopPromise ??= runRequestedPasses();
    await passLoopPromise;
  }

  /** Cancels a pass in progress and resets the backoff, after a user action in Settings. */
  function restartSync() {
    isPassCancelled = true;
    failureCount = 0;
    setStatus('syncing');
    return requestSync();
  }

  function handleLibraryChange({ status, lastEdit }, previousState) {
    const isEdit = lastEdit !== previousState.lastEdit;
    if (isEdit) syncPass.markDrawingChanged(lastEdit.drawingId);
    if (isEdit || status !== previousState.status) requestSync();
  }

  function handleLifecycleChange(state, previousState) {
    const { hasEnteredForeground, hasLeftCanvas } = getLifecycleChanges(state, previousState);
    if (!state.isForeground) clearTimeout(timeoutId);
    else if (hasEnteredForeground || hasLeftCanvas) requestSync();
  }

  function handleConnectionChange(isNowConnected) {
    if (isNowConnected === isConnected) return;
    isConnected = isNowConnected;
    requestSync();
  }

  /** Returns a function that stops the engine. */
  function startSync() {
    const unsubscribeFunctions = [
      drawingStore.subscribe(handleLibraryChange),
      lifecycleStore.subscribe(handleLifecycleChange),
      network.addConnectionListener(handleConnectionChange),
    ];
    isStarted = true;
    requestSync();

    return () => {
      isStarted = false;
      clearTimeout(timeoutId);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }

  return { getState, getInitialState, subscribe, startSync, requestSync, restartSync };
}
