/**
 * The seven locked features. `openScreen` goes from Today to the control with `role` and `label`;
 * `findResult` resolves to what the control opens when it is usable.
 */
import { screen } from '@testing-library/react-native';
import { createDrawingFixture } from '../fixtures/drawingFixtures';
import { findHeading, pressButton } from './renderApp';
import { openResult } from './shareActions';

async function openToolPalette() {
  await pressButton('Draw');
  await pressButton('Tool palette');
}

async function openShareSheet() {
  await openResult();
  await pressButton('Share');
}

export const LOCKED_FEATURES = [
  {
    name: 'the eyedropper',
    openScreen: () => pressButton('Draw'),
    label: 'Eyedropper',
    findResult: () => screen.findByText('Touch the page to pick a colour'),
  },
  { name: 'custom palettes', label: 'Palettes', findResult: () => findHeading('Your palettes') },
  {
    name: 'themed inks',
    openScreen: openToolPalette,
    role: 'tab',
    label: 'Woodland',
    findResult: () => screen.findByRole('radio', { name: 'Moss' }),
  },
  { name: 'the random blot', label: 'Random blot', findResult: () => findHeading(/^R-\w{5}$/) },
  {
    name: 'the back calendar',
    openScreen: () => pressButton('Calendar'),
    label: '3 January',
    findResult: () => findHeading('No. 368'),
  },
  {
    name: 'grid share',
    drawings: [createDrawingFixture()],
    openScreen: () => pressButton('Calendar'),
    label: 'Share month',
    findResult: () => findHeading('Share your month'),
  },
  {
    name: 'the watermark switch',
    drawings: [createDrawingFixture()],
    settings: { watermarkOn: true },
    openScreen: openShareSheet,
    role: 'switch',
    label: 'Watermark',
    findResult: () => screen.findByRole('switch', { name: 'Watermark', checked: false }),
  },
].map((feature) => ({ drawings: [], openScreen: () => {}, role: 'button', ...feature }));
