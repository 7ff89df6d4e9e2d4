/** Starts each of the app's three decorative animations and samples it while it would be running. */
import { fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { advanceTime, pressButton, renderApp } from './renderApp';
import { submitBlotInput } from './unlockActions';

const SAMPLE_DELAY_MS = 50;

async function sampleTransform(element) {
  await advanceTime(SAMPLE_DELAY_MS);
  let animatedView = element;
  while (!animatedView.props.jestAnimatedStyle) animatedView = animatedView.parent;
  return getAnimatedStyle(animatedView).transform[0];
}

export async function samplePressScale() {
  await renderApp();
  const button = screen.getByRole('button', { name: 'Draw' });
  fireEvent(button, 'pressIn');
  return (await sampleTransform(button)).scale;
}

export async function sampleCardRise() {
  await renderApp();
  await pressButton('Settings');
  return (await sampleTransform(screen.getByText('Reminder'))).translateY;
}

export async function sampleShakeOffset() {
  await renderApp();
  await submitBlotInput('999');
  return (await sampleTransform(screen.getByLabelText('Blot number or code'))).translateX;
}
