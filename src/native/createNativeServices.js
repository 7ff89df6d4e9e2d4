/** The real adapter of every service. */
import preferenceStorage from '@react-native-async-storage/async-storage';
import { Appearance } from 'react-native';
import { createNativeBilling } from './createNativeBilling';
import { createNativeCloudStorage } from './createNativeCloudStorage';
import { createNativeFileStorage } from './createNativeFileStorage';
import { createNativeNetwork } from './createNativeNetwork';
import { createNativeReminders } from './createNativeReminders';
import { createNativeSharing } from './createNativeSharing';
import { createNativeStylus } from './createNativeStylus';
import { createNativeWidget } from './createNativeWidget';

export function createNativeServices() {
  return {
    fileStorage: createNativeFileStorage(),
    preferenceStorage,
    cloudStorage: createNativeCloudStorage({ preferenceStorage }),
    reminders: createNativeReminders({ preferenceStorage }),
    billing: createNativeBilling(),
    network: createNativeNetwork(),
    sharing: createNativeSharing(),
    widget: createNativeWidget(),
    stylus: createNativeStylus(),
    appearance: Appearance,
  };
}
