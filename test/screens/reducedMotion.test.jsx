/** The app with the system's Reduce Motion setting on. */
import { sampleCardRise, samplePressScale, sampleShakeOffset } from '../support/app/motionSamples';

// Reanimated's native module sets this global from the system setting before its JavaScript loads.
jest.mock('react-native-reanimated', () => {
  global._REANIMATED_IS_REDUCED_MOTION = true;
  // On loading, Reanimated warns developers that the setting is on.
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const reanimated = jest.requireActual('react-native-reanimated');
  warnSpy.mockRestore();
  return reanimated;
});

test('a pressed button keeps its size', async () => {
  expect(await samplePressScale()).toBe(1);
});

test('a card appears in position', async () => {
  expect(await sampleCardRise()).toBe(0);
});

test('an invalid field does not shake', async () => {
  expect(await sampleShakeOffset()).toBe(0);
});
