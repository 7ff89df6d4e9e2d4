/** The native halves of expo-widgets and react-native-android-widget, for `jest.mock`. */
import { NativeModules } from 'react-native';

/** What the app has handed to the home screen, and the Android widgets placed on it. */
export const widgetSystem = {};

export function resetWidgetSystem() {
  Object.assign(widgetSystem, { timeline: [], placedWidgets: [], drawnThemes: null });
}
resetWidgetSystem();

/** `jest.mock('expo-widgets', () => require(...).expoWidgets)` */
export const expoWidgets = {
  widgetsDirectory: 'file:///group/ExpoWidgets/',
  createWidget(name, layout) {
    Object.assign(widgetSystem, { name, layout });
    return { updateTimeline: (timeline) => Object.assign(widgetSystem, { timeline }) };
  },
};

/** Keeps the package's JavaScript, which converts and validates the view tree. */
export function createAndroidWidgetPackage() {
  NativeModules.AndroidWidget = {
    getWidgetInfo: async (name) =>
      widgetSystem.placedWidgets.filter(({ widgetName }) => widgetName === name),
    drawWidgetById: (drawnThemes) => Object.assign(widgetSystem, { drawnThemes }),
  };
  return jest.requireActual('react-native-android-widget');
}
