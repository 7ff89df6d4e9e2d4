/** Drives Unlock, Enter number and the eyedropper. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { findPage, getDisplayedTransform, getGesture } from './canvasInput';
import { advanceTime, pressButton } from './renderApp';

// Fake milliseconds.
const FIND_OPTIONS = { timeout: 3000 };
const RENDER_TIME_MS = 200;

export function findHeading(name, app = screen) {
  return app.findByRole('heading', { name }, FIND_OPTIONS);
}

export function typeText(label, text, app = screen) {
  return act(async () => fireEvent.changeText(app.getByLabelText(label), text));
}

/** Starts from Today. */
export async function openUnlock() {
  await pressButton('Settings');
  await pressButton('Unlock or restore');
}

/** Starts from Today. */
export async function submitBlotInput(text, app) {
  await pressButton('Enter number', app);
  await typeText('Blot number or code', text, app);
  await pressButton(/^Open blot/, app);
}

/** Calls the open eyedropper's gesture callback `callbackName` at a point in page units. */
export async function sendEyedropperEvent(callbackName, { x, y }) {
  await advanceTime(RENDER_TIME_MS);
  const { translateX, translateY, scale } = getDisplayedTransform(await findPage());
  const { handlers } = getGesture(screen.getByLabelText('Pick a colour from the page'));
  const touch = { x: translateX + x * scale, y: translateY + y * scale };
  await act(async () => handlers[callbackName]({ ...touch, changedTouches: [touch] }));
}
