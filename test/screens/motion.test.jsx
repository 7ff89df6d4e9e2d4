/** The animations that reducedMotion.test.jsx expects to be off. */
import { sampleCardRise, samplePressScale, sampleShakeOffset } from '../support/app/motionSamples';

test('a pressed button scales down', async () => {
  expect(await samplePressScale()).toBeLessThan(1);
});

test('a card rises into position', async () => {
  expect(await sampleCardRise()).toBeGreaterThan(0);
});

test('an invalid field shakes', async () => {
  expect(await sampleShakeOffset()).toBeLessThan(0);
});
