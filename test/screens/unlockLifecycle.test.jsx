/** The unlock across restarts, refunds and an abandoned purchase. */
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { findHeading, pressButton, renderApp, restartApp } from '../support/app/renderApp';
import { renderLibrary } from '../support/app/renderScreens';
import { openResult } from '../support/app/shareActions';
import { openUnlock } from '../support/app/unlockActions';
import { createDrawingFixture } from '../support/fixtures/drawingFixtures';
import { createPaletteFixture, storePalettes } from '../support/fixtures/paletteFixtures';
import { createUnlockedServices } from '../support/services/createUnlockedServices';

const refundPurchase = ({ billing }) => act(async () => billing.refundPurchase());

test('stays unlocked after a restart in airplane mode', async () => {
  const services = await renderApp();
  await openUnlock();
  await pressButton('Buy');

  services.billing.setOutcome('offline');
  await restartApp(services);

  expect(screen.getByLabelText('Random blot')).toBeOnTheScreen();
});

test('a later unlock does not open the feature whose purchase was abandoned', async () => {
  await renderApp();
  await pressButton('Random blot, locked');
  await pressButton('Back');

  await openUnlock();
  await pressButton('Buy');

  expect(await findHeading('Settings')).toBeOnTheScreen();
});

test('"Draw it again" on a past number opens the Canvas after the purchase', async () => {
  await renderLibrary([createDrawingFixture({ blot: { blotNumber: 123 } })]);
  await openResult();
  await pressButton('More');
  await pressButton('Draw it again, locked');

  await pressButton('Buy');

  expect(await screen.findByLabelText('Drawing page')).toBeOnTheScreen();
});

test('a link to a past number that arrives on another screen opens after the purchase', async () => {
  Linking.addEventListener.mockClear();
  await renderApp();
  await pressButton('Settings');
  const listeners = Linking.addEventListener.mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener({ url: 'blotling://blot/123' })));

  await pressButton('Buy');

  expect(await findHeading('No. 123')).toBeOnTheScreen();
});

describe('a refund', () => {
  test('locks the running app', async () => {
    const services = await renderApp({ services: createUnlockedServices() });

    await refundPurchase(services);

    expect(screen.getByLabelText('Random blot, locked')).toBeOnTheScreen();
  });

  test('returns the Canvas to the base colours', async () => {
    const services = await renderApp({
      services: createUnlockedServices(),
      settings: { activePaletteId: 'woodland' },
    });
    await pressButton('Draw');

    await refundPurchase(services);

    expect(await screen.findByRole('radio', { name: 'Turquoise' })).toBeOnTheScreen();
  });

  test('replaces a mixed brush colour with black', async () => {
    const settings = { brushColour: '#123456' };
    await refundPurchase(await renderApp({ services: createUnlockedServices(), settings }));

    await pressButton('Draw');

    expect(await screen.findByRole('radio', { name: 'Black' })).toBeChecked();
  });

  test('leaves a drawing of a past number editable', async () => {
    const drawings = [createDrawingFixture({ blot: { blotNumber: 123 } })];
    await refundPurchase(await renderLibrary(drawings, { services: createUnlockedServices() }));

    await openResult();
    await pressButton('Edit');

    expect(await screen.findByLabelText('Drawing page')).toBeOnTheScreen();
  });

  test('keeps the palettes for the next unlock', async () => {
    const services = createUnlockedServices();
    await storePalettes(services, [createPaletteFixture({ name: 'Harbour' })]);
    await renderApp({ services });
    await pressButton('Palettes');
    await refundPurchase(services);

    await pressButton('Unlock');
    await pressButton('Buy');

    expect(await screen.findByRole('radio', { name: 'Harbour' })).toBeOnTheScreen();
  });
});
