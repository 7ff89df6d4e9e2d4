/** Acceptance check 8, against the fake store: buying or restoring makes every feature usable. */
import { createFakeBilling } from '../../dev/fakeBilling';
import { LOCKED_FEATURES } from '../support/app/lockedFeatures';
import { pressButton, pressControl } from '../support/app/renderApp';
import { renderLibrary } from '../support/app/renderScreens';
import { openUnlock } from '../support/app/unlockActions';
import { createTestServices } from '../support/services/createTestServices';

/** The account has bought the unlock elsewhere, and this device learns that only from a restore. */
async function createSecondDeviceServices() {
  const accountBilling = createFakeBilling();
  await accountBilling.buyForever();
  return createTestServices({ billing: { ...accountBilling, getStatus: async () => 'notOwned' } });
}

describe.each(LOCKED_FEATURES)(
  '$name',
  ({ drawings, settings, openScreen, role, label, findResult }) => {
    test.each([
      ['Buy', createTestServices],
      ['Restore', createSecondDeviceServices],
    ])('is usable after "%s"', async (buttonName, createServices) => {
      await renderLibrary(drawings, { services: await createServices(), settings });
      await openUnlock();
      await pressButton(buttonName);
      await pressButton('Back');

      await openScreen();
      await pressControl(role, label);

      expect(await findResult()).toBeOnTheScreen();
    });
  },
);
