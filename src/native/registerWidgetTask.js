/** Registers the headless task that Android runs when a widget is added, resized or due. */
import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { renderAndroidWidget } from '../../widgets/AndroidBlotWidget';
import { createAndroidWidget } from './createAndroidWidget';

async function handleWidgetTask({ widgetAction, widgetInfo, renderWidget }) {
  // Some launchers report a size of 0 at first, and then send WIDGET_RESIZED.
  if (widgetAction === 'WIDGET_DELETED' || widgetInfo.width === 0) return;
  const entry = await createAndroidWidget().loadCurrentEntry();
  renderWidget(renderAndroidWidget(entry, widgetInfo));
}

/** Call it at the top level of the entry file: the task starts the bundle without a screen. */
export function registerWidgetTask() {
  if (Platform.OS === 'android') registerWidgetTaskHandler(handleWidgetTask);
}
