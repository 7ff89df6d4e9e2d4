/** A fake of every service, as on a fresh install. */
import { createFakeAppearance } from '../../../dev/fakeAppearance';
import { createFakeBilling } from '../../../dev/fakeBilling';
import { createFakeCloudStorage } from '../../../dev/fakeCloudStorage';
import { createFakeFileStorage } from '../../../dev/fakeFileStorage';
import { createFakeNetwork } from '../../../dev/fakeNetwork';
import { createFakeStylus } from '../../../dev/fakeStylus';
import { createFakeWidget } from '../../../dev/fakeWidget';
import { createFakeReminders } from '../../fakeReminders';
import { createFakePreferenceStorage } from './createFakePreferenceStorage';
import { createFakeSharing } from './createFakeSharing';

export function createTestServices(overrides) {
  return {
    fileStorage: createFakeFileStorage(),
    preferenceStorage: createFakePreferenceStorage(),
    cloudStorage: createFakeCloudStorage(),
    reminders: createFakeReminders(),
    billing: createFakeBilling(),
    network: createFakeNetwork(),
    sharing: createFakeSharing(),
    // An available widget makes every test render two weeks of blot images.
    widget: createFakeWidget({ isAvailable: false }),
    stylus: createFakeStylus(),
    appearance: createFakeAppearance(),
    ...overrides,
  };
}
