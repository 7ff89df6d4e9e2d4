/** Test services of a device on which the Forever unlock was bought. */
import { createFakeBilling } from '../../../dev/fakeBilling';
import { createFakePreferenceStorage } from './createFakePreferenceStorage';
import { createTestServices } from './createTestServices';
import { TEST_DATE } from '../fixtures/drawingFixtures';

export function createUnlockedServices(overrides) {
  const entitlement = { unlocked: true, source: 'purchase', verifiedAt: TEST_DATE.toISOString() };
  return createTestServices({
    billing: createFakeBilling({ accountStatus: 'purchased' }),
    preferenceStorage: createFakePreferenceStorage({ entitlement: JSON.stringify(entitlement) }),
    ...overrides,
  });
}
