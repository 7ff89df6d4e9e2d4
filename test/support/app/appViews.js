/** Every screen, sheet and dialog, as the buttons that lead to it from Today and its heading. */
import { createDayDrawing } from '../fixtures/libraryFixtures';
import { createPaletteFixture, storePalettes } from '../fixtures/paletteFixtures';
import { createTestServices } from '../services/createTestServices';
import { createUnlockedServices } from '../services/createUnlockedServices';
import { findHeading, pressButton } from './renderApp';
import { renderLibrary } from './renderScreens';

const RESULT_PATH = ['Gallery', 'Heron, No. 368, 3 January 2027'];

export const SCREENS = [
  { name: 'Today', path: [], heading: 'Blotling' },
  { name: 'Canvas', path: ['Draw'], heading: 'No. 372' },
  { name: 'Result', path: RESULT_PATH, heading: 'No. 368' },
  { name: 'Calendar', path: ['Calendar'] },
  { name: 'Gallery', path: ['Gallery'] },
  { name: 'Enter number', path: ['Enter number'] },
  { name: 'Palettes', path: ['Palettes'] },
  { name: 'Settings', path: ['Settings'] },
  { name: 'Licences', path: ['Settings', 'Licences'] },
  { name: 'Unlock', path: ['Random blot, locked'], isLocked: true },
];

export const SHEETS = [
  { name: 'Tool palette', path: ['Draw', 'Tool palette'], screenHeading: 'No. 372' },
  { name: 'Blot style', path: ['Draw', 'Blot style'], screenHeading: 'No. 372' },
  { name: 'Share', path: [...RESULT_PATH, 'Share'], screenHeading: 'No. 368' },
  { name: 'More', path: [...RESULT_PATH, 'More'], screenHeading: 'No. 368' },
  { name: 'Sunday 3 January', path: ['Calendar', /^3 January/], screenHeading: 'Calendar' },
  { name: 'Go to a month', path: ['Calendar', 'January 2027'], screenHeading: 'Calendar' },
  { name: 'Which week?', path: ['Calendar', 'Share week'], screenHeading: 'Calendar' },
  { name: 'Share your month', path: ['Calendar', 'Share month'], screenHeading: 'Calendar' },
  { name: 'Inter', path: ['Settings', 'Licences', 'Inter'], screenHeading: 'Licences' },
];

export const DIALOGS = [
  { name: 'Delete this drawing?', path: [...RESULT_PATH, 'More', 'Delete'] },
  { name: 'Mix a colour', path: ['Palettes', 'Add a colour to Harbour'] },
  { name: 'Rename palette', path: ['Palettes', 'Rename Harbour'] },
];

/** Starts the app with a drawing, its conflict copy and a palette, and opens an entry above. */
export async function openView({ name, path, heading = name, isLocked }) {
  const services = isLocked ? createTestServices() : createUnlockedServices();
  await storePalettes(services, [createPaletteFixture()]);
  const drawings = [
    createDayDrawing('2027-01-03', { title: 'Heron' }),
    createDayDrawing('2027-01-03', { syncState: 'conflict' }),
  ];
  await renderLibrary(drawings, { services });
  for (const buttonName of path) await pressButton(buttonName);
  await findHeading(heading);
}
