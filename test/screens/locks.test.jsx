/** Each locked feature before and after a purchase. Acceptance check 8 uses each one unlocked. */
import { LOCKED_FEATURES } from '../support/app/lockedFeatures';
import { findHeading, pressButton, pressControl } from '../support/app/renderApp';
import { renderLibrary } from '../support/app/renderScreens';

describe.each(LOCKED_FEATURES)(
  '$name',
  ({ drawings, settings, openScreen, role, label, findResult }) => {
    test('is labelled locked and opens Unlock', async () => {
      await renderLibrary(drawings, { settings });
      await openScreen();

      await pressControl(role, `${label}, locked`);

      expect(await findHeading('Unlock')).toBeOnTheScreen();
    });

    test('proceeds by itself after the purchase', async () => {
      await renderLibrary(drawings, { settings });
      await openScreen();
      await pressControl(role, `${label}, locked`);

      await pressButton('Buy');

      expect(await findResult()).toBeOnTheScreen();
    });
  },
);
