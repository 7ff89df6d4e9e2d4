/** The `widget` service on Android: a timeline file that the app writes and a headless task reads. */
import { Directory, Paths } from 'expo-file-system';
import pTimeout from 'p-timeout';
import { requestWidgetUpdate } from 'react-native-android-widget';
import * as v from 'valibot';
import { ANDROID_WIDGET_NAMES, renderAndroidWidget } from '../../widgets/AndroidBlotWidget';
import { getTodayKey } from '../calendar/getTodayKey';
import { loadBlotAssets } from '../rendering/blot/loadBlotAssets';
import { readCacheFile, writeFileAtomically } from '../storage/atomicFiles';
import { UNDATED_ENTRY, planWidgetTimeline } from '../widgetTimeline/planWidgetTimeline';
import { renderBlotImage } from '../widgetTimeline/widgetImages';
import { createDirectoryStorage } from './createNativeFileStorage';

/** Rename it when an entry's shape changes: the task can run before an updated app is opened. */
const TIMELINE_PATH = 'timeline-v1.json';
const timelineSchema = v.array(v.looseObject({ dayKey: v.string() }));
/** Android ends the headless task after 30 s. */
const ASSET_TIMEOUT_MS = 10_000;

/** For a day outside the stored timeline: before the first launch, or weeks after the last. */
async function createUnplannedEntry(todayKey) {
  const [entry] = planWidgetTimeline({ todayKey, summaries: [], hasThumbnail: () => false });
  await pTimeout(loadBlotAssets(), { milliseconds: ASSET_TIMEOUT_MS });
  const image = renderBlotImage(entry.blotNumber);
  const imageUri = `data:image/png;base64,${image.encodeToBase64()}`;
  image.dispose();
  return { ...entry, imageUri };
}

export function createAndroidWidget() {
  const directory = createDirectoryStorage(new Directory(Paths.document, 'widget'));

  async function loadCurrentEntry() {
    const todayKey = getTodayKey();
    const entries = await readCacheFile(directory, TIMELINE_PATH, timelineSchema);
    const entry = entries?.find(({ dayKey, imagePath }) => dayKey === todayKey && imagePath);
    if (entry) return { ...entry, imageUri: directory.getFileUri(entry.imagePath) };
    // Without a fallback, a failure would leave an earlier day's blot on the home screen.
    return createUnplannedEntry(todayKey).catch(() => UNDATED_ENTRY);
  }

  async function setTimeline(entries) {
    await writeFileAtomically(directory, TIMELINE_PATH, JSON.stringify(entries));
    const entry = await loadCurrentEntry();
    const renderWidget = (widgetInfo) => renderAndroidWidget(entry, widgetInfo);
    for (const widgetName of ANDROID_WIDGET_NAMES) {
      await requestWidgetUpdate({ widgetName, renderWidget });
    }
  }

  return { isAvailable: true, directory, setTimeline, loadCurrentEntry };
}
