/** Drives Unlock and Enter number. */
import { pressButton, typeText } from './renderApp';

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
