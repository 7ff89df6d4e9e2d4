/** The Unlock screen: its offer, and each result of a purchase or a restore. */
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { FAKE_PRICE } from '../../../dev/fakeBilling';
import { advanceTime, pressButton, renderApp } from '../../support/app/renderApp';
import { openUnlock } from '../../support/app/unlockActions';

async function renderUnlock(outcome = 'purchased') {
  const { billing } = await renderApp();
  billing.setOutcome(outcome);
  await openUnlock();
  return billing;
}

test('lists the five benefits', async () => {
  await renderUnlock();

  const titlePattern =
    /^(The back calendar|Random blots|Every colour|Weeks and months|No watermark)$/;
  expect(screen.getAllByText(titlePattern)).toHaveLength(5);
});

test("shows the store's price", async () => {
  await renderUnlock();

  expect(screen.getByText(FAKE_PRICE)).toBeOnTheScreen();
});

test('shows the price once the connection returns', async () => {
  const billing = await renderUnlock('offline');
  expect(screen.getByText('Price unavailable')).toBeOnTheScreen();

  billing.setOutcome('purchased');
  await advanceTime(5000);

  expect(screen.getByText(FAKE_PRICE)).toBeOnTheScreen();
});

test('promises family sharing on iOS only', async () => {
  await renderUnlock();

  expect(screen.queryAllByText(/family/i)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

test.each([
  ['Buy', 'cancelled', /haven't been charged/],
  ['Buy', 'pending', /waiting for approval/],
  ['Buy', 'offline', /Couldn't reach the store/],
  ['Buy', 'notAllowed', /can't make purchases/],
  ['Buy', 'failed', /store couldn't finish/],
  ['Restore', 'offline', /Couldn't reach the store/],
])(
  '"%s" with outcome %s stays on Unlock with a message',
  async (buttonName, outcome, expectedMessage) => {
    await renderUnlock(outcome);

    await pressButton(buttonName);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByRole('button', { name: 'Buy' })).toBeEnabled();
  },
);

test('announces a failed purchase to screen readers once', async () => {
  await renderUnlock('failed');
  AccessibilityInfo.announceForAccessibility.mockClear();

  await pressButton('Buy');

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    [expect.stringMatching(/store couldn't finish/)],
  ]);
});

test('"Restore" says when the account has no purchase', async () => {
  await renderUnlock();

  await pressButton('Restore');

  expect(screen.getByRole('alert')).toHaveTextContent(/No purchase to restore/);
});

test('disables both buttons during a purchase', async () => {
  const billing = await renderUnlock();
  billing.buyForever = () => new Promise(() => {});

  await pressButton('Buy');

  expect(screen.getAllByRole('button', { name: /^(Buy|Restore)$/, disabled: true })).toHaveLength(
    2,
  );
});

test("a parent's later approval unlocks the running app", async () => {
  const billing = await renderUnlock('pending');
  await pressButton('Buy');

  await act(async () => billing.approvePurchase());

  expect(await screen.findByText(/^Purchased/)).toBeOnTheScreen();
});

test('a family share unlocks the running app', async () => {
  const billing = await renderUnlock();

  await act(async () => billing.shareFromFamily());

  expect(await screen.findByText('Shared with you by your family.')).toBeOnTheScreen();
});
