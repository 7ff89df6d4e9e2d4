/** Steps that the journeys share. `app` is one of `renderApps`' results. */
import { act } from '@testing-library/react-native';
import { advanceTime, pressButton } from './renderApp';

/** The time within which a change must reach another device. */
const SYNC_DEADLINE_MS = 60_000;

export function waitForSync() {
  return advanceTime(SYNC_DEADLINE_MS);
}

export function setConnected(app, isConnected) {
  return act(async () => app.services.network.setConnected(isConnected));
}

/** Starts on Result. */
export async function deleteOpenDrawing(app) {
  await pressButton('More', app);
  await pressButton('Delete', app);
  await app.findByRole('heading', { name: 'Delete this drawing?' });
  await pressButton('Delete', app);
}

/** Starts on Today, and resolves to the labels of the Gallery's mounted rows. */
export async function readGallery(app) {
  await pressButton('Gallery', app);
  const rows = await app.findAllByRole('button', { name: /, \d+ \w+ \d{4}/ });
  return rows.map(({ props }) => props.accessibilityLabel);
}
