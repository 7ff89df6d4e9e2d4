import { createSettingsStore } from '../../src/storage/createSettingsStore';
import { createFakePreferenceStorage } from '../support/services/createFakePreferenceStorage';

async function loadSettings(storedText) {
  const store = createSettingsStore(createFakePreferenceStorage({ settings: storedText }));
  await store.loadState();
  return store.getState();
}

test.each([undefined, '', '{"themeMode":', 'null', '7'])(
  'uses the defaults when the stored text is %p',
  async (storedText) => {
    expect(await loadSettings(storedText)).toMatchObject({
      reminderOn: false,
      reminderTime: '18:00',
      defaultTool: 'pen',
      themeMode: 'system',
    });
  },
);

test.each([
  ['lastOpenedBlot', -4, 1],
  ['reminderTime', '25:00', '18:00'],
  ['defaultTool', 'airbrush', 'pen'],
  ['defaultTool', 'eraser', 'pen'],
])('an invalid %s of %p falls back alone', async (name, invalidValue, expectedValue) => {
  const settings = await loadSettings(JSON.stringify({ themeMode: 'dark', [name]: invalidValue }));

  expect(settings).toMatchObject({ themeMode: 'dark', [name]: expectedValue });
});

test('an invalid tool size leaves the opacity of that tool', async () => {
  const toolSettings = { pen: { size: 900, opacity: 0.4 } };

  const settings = await loadSettings(JSON.stringify({ toolSettings }));

  expect(settings.toolSettings.pen).toEqual({ size: 10, opacity: 0.4 });
});

test('a second store loads what the first one updated', async () => {
  const preferenceStorage = createFakePreferenceStorage();
  await createSettingsStore(preferenceStorage).updateState({ leftHanded: true });
  const secondStore = createSettingsStore(preferenceStorage);

  await secondStore.loadState();

  expect(secondStore.getState().leftHanded).toBe(true);
});
