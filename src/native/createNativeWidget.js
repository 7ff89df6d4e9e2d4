/** The `widget` service: a `directory` for its images, and `setTimeline(entries)`. */
import { Platform } from 'react-native';
import { createAndroidWidget } from './createAndroidWidget';

export function createNativeWidget() {
  // Required on iOS only: the view imports @expo/ui, which the Android app does not link.
  return Platform.OS === 'ios'
    ? require('./createIosWidget').createIosWidget()
    : createAndroidWidget();
}
