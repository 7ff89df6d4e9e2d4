/** Random blots and their codes. */
import { drawStroke } from '../support/app/canvasInput';
import { findHeading, pressButton, renderApp } from '../support/app/renderApp';
import { findDrawingPicture } from '../support/app/shareActions';
import { createUnlockedServices } from '../support/services/createUnlockedServices';

async function readDisplayedCode() {
  return (await findHeading(/^R-\w{5}$/)).props.children;
}

test('each press opens a new code', async () => {
  await renderApp({ services: createUnlockedServices() });
  await pressButton('Random blot');
  const firstCode = await readDisplayedCode();
  await pressButton('Back');

  await pressButton('Random blot');

  expect(await readDisplayedCode()).not.toBe(firstCode);
});

test('Result shows the same code as the Canvas', async () => {
  await renderApp({ services: createUnlockedServices() });
  await pressButton('Random blot');
  const canvasCode = await readDisplayedCode();
  await drawStroke();

  await pressButton('Done');
  await findDrawingPicture();

  expect(await readDisplayedCode()).toBe(canvasCode);
});
