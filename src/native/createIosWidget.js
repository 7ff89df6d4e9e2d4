/** The `widget` service on iOS: a WidgetKit timeline, with its images in the app group. */
import { Directory } from 'expo-file-system';
import { createWidget, widgetsDirectory } from 'expo-widgets';
import { IosBlotWidget } from '../../widgets/IosBlotWidget';
import { WIDGET_COLOURS, WIDGET_METRICS } from '../../widgets/widgetStyle';
import { getDayStart } from '../calendar/dayKeys';
import { UNDATED_ENTRY } from '../widgetTimeline/planWidgetTimeline';
import { createDirectoryStorage } from './createNativeFileStorage';

/** As in app.json. */
const WIDGET_NAME = 'BlotWidget';

export function createIosWidget() {
  // Null in a build that is signed without the app group.
  if (!widgetsDirectory) return { isAvailable: false };

  const directory = createDirectoryStorage(new Directory(widgetsDirectory));
  const nativeWidget = createWidget(WIDGET_NAME, IosBlotWidget);

  function createTimelineEntry(entry) {
    const date = getDayStart(entry.dayKey);
    const { imagePath } = entry;
    return {
      date,
      props: {
        entry: imagePath ? { ...entry, imageUri: directory.getFileUri(imagePath) } : entry,
        undatedEntry: UNDATED_ENTRY,
        timezoneOffset: date.getTimezoneOffset(),
        metrics: WIDGET_METRICS,
        themeColours: WIDGET_COLOURS,
      },
    };
  }

  return {
    isAvailable: true,
    directory,
    setTimeline: async (entries) => nativeWidget.updateTimeline(entries.map(createTimelineEntry)),
  };
}
