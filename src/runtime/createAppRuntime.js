/** Builds the app's stores and background work from its services. */
import { randomUUID as createUuid } from 'expo-crypto';
import { createEntitlementStore } from '../billing/createEntitlementStore';
import { createReminderScheduler } from '../reminders/createReminderScheduler';
import { loadRenderingAssets } from '../rendering/loadRenderingAssets';
import { createDrawingImages } from '../storage/createDrawingImages';
import { createDrawingStore } from '../storage/createDrawingStore';
import { createPaletteStore } from '../storage/createPaletteStore';
import { createSettingsStore } from '../storage/createSettingsStore';
import { createSyncEngine } from '../sync/createSyncEngine';
import { startWidgetUpdates } from '../widgetTimeline/startWidgetUpdates';
import { createLifecycleStore } from './createLifecycleStore';
import { startIndexWrites } from './startIndexWrites';
import { trackLifecycle } from './trackLifecycle';

export function createAppRuntime(services) {
  const { billing, cloudStorage, fileStorage, network, preferenceStorage, reminders, widget } =
    services;
  const lifecycleStore = createLifecycleStore();
  const settingsStore = createSettingsStore(preferenceStorage);
  const paletteStore = createPaletteStore({ preferenceStorage, createUuid });
  const entitlementStore = createEntitlementStore({ billing, preferenceStorage, lifecycleStore });
  const drawingStore = createDrawingStore({ fileStorage, createUuid });
  const drawingImages = createDrawingImages({ fileStorage, drawingStore });
  const syncEngine = createSyncEngine({
    cloudStorage,
    network,
    fileStorage,
    drawingStore,
    drawingImages,
    lifecycleStore,
  });
  const reminderScheduler = createReminderScheduler({
    reminders,
    preferenceStorage,
    settingsStore,
    drawingStore,
    lifecycleStore,
  });

  /** Reads local state only, so a launch never waits for a network. */
  async function loadState() {
    await Promise.all([
      settingsStore.loadState(),
      paletteStore.loadState(),
      entitlementStore.loadState(),
      drawingStore.loadLibrary(),
      loadRenderingAssets(),
    ]);
    await drawingImages.loadThumbnails();
  }

  /** Returns a function that stops the work. */
  function startBackgroundWork() {
    drawingStore.verifyIndex();
    const stopFunctions = [
      trackLifecycle(lifecycleStore),
      startIndexWrites({ drawingStore, lifecycleStore }),
      entitlementStore.startVerification(),
      syncEngine.startSync(),
      reminderScheduler.startScheduling(),
      startWidgetUpdates({ widget, drawingStore, drawingImages, lifecycleStore }),
    ];
    return () => stopFunctions.forEach((stopWork) => stopWork());
  }

  return {
    services,
    lifecycleStore,
    settingsStore,
    paletteStore,
    entitlementStore,
    drawingStore,
    drawingImages,
    syncEngine,
    reminderScheduler,
    loadState,
    startBackgroundWork,
  };
}
