/** Starts the app and opens one screen. Each takes `renderApp`'s options, and resolves as it does. */
import { createDotDrawing } from '../fixtures/imageFixtures';
import { storeLibrary } from '../fixtures/libraryFixtures';
import { createTestServices } from '../services/createTestServices';
import { pressButton, renderApp } from './renderApp';
import { openResult } from './shareActions';

/** Opens Today, with `drawings` already indexed. */
export async function renderLibrary(
  drawings,
  { services = createTestServices(), ...options } = {},
) {
  await storeLibrary(services, drawings);
  return renderApp({ services, ...options });
}

export async function renderCalendar(drawings, options) {
  const services = await renderLibrary(drawings, options);
  await pressButton('Calendar');
  return services;
}

export async function renderSettings(options) {
  const services = await renderApp(options);
  await pressButton('Settings');
  return services;
}

export async function renderResult(drawing = createDotDrawing(), options) {
  const services = await renderApp({ drawings: [drawing], ...options });
  await openResult();
  return services;
}

export async function renderShareSheet(drawing, options) {
  const services = await renderResult(drawing, options);
  await pressButton('Share');
  return services;
}
