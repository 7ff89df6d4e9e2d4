/** The dev entry's services: a fake cloud and store, and a stand-in for what the host lacks. */
import preferenceStorage from '@react-native-async-storage/async-storage';
import { Appearance, Platform } from 'react-native';
import { createFakeReminders } from '../test/fakeReminders';
import { createFakeAppearance } from './fakeAppearance';
import { createFakeBilling } from './fakeBilling';
import { createFakeCloudStorage } from './fakeCloudStorage';
import { createFakeNetwork } from './fakeNetwork';
import { createFakeStylus } from './fakeStylus';
import { createFakeWidget } from './fakeWidget';

// Each host's modules are required, not imported, so that the other host never evaluates them.
async function createHostServices() {
  if (Platform.OS === 'web') {
    return {
      fileStorage: await require('./browserFileStorage').createBrowserFileStorage(),
      sharing: require('./browserSharing').createBrowserSharing(),
      appearance: createFakeAppearance(),
    };
  }
  return {
    fileStorage: require('../src/native/createNativeFileStorage').createNativeFileStorage(),
    sharing: require('../src/native/createNativeSharing').createNativeSharing(),
    appearance: Appearance,
  };
}

export async function createDevServices() {
  return {
    ...(await createHostServices()),
    preferenceStorage,
    cloudStorage: createFakeCloudStorage(),
    reminders: createFakeReminders(),
    billing: createFakeBilling(),
    network: createFakeNetwork(),
    widget: createFakeWidget(),
    stylus: createFakeStylus(),
  };
}
