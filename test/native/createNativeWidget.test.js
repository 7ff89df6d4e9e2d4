import { Skia } from '@shopify/react-native-skia';
import { Platform } from 'react-native';
import appConfig from '../../app.json';
import { createNativeWidget } from '../../src/native/createNativeWidget';
import { THEME_COLOURS } from '../../src/theme/colours';
import { planWidgetTimeline } from '../../src/widgetTimeline/planWidgetTimeline';
import { setLocalTime } from '../support/fakeClock';
import { TEST_DATE } from '../support/fixtures/drawingFixtures';
import { mockDevice, resetMockDevice } from '../support/native/mockExpoFileSystem';
import { resetWidgetSystem, widgetSystem } from '../support/native/mockWidgetPackages';
import {
  readDrawnAndroidWidget,
  readHomeScreen,
  runAndroidWidgetTask,
} from '../support/native/readHomeScreen';
import { setTimeZone } from '../support/setTimeZone';

jest.mock('expo-file-system', () => require('../support/native/mockExpoFileSystem'));
jest.mock('expo-file-system/legacy', () => require('../support/native/mockExpoFileSystem'));
jest.mock('expo-widgets', () => require('../support/native/mockWidgetPackages').expoWidgets);
jest.mock('react-native-android-widget', () =>
  require('../support/native/mockWidgetPackages').createAndroidWidgetPackage(),
);

const UNDATED_TEXTS = ['Blotling', 'A new blot is waiting.'];

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_DATE });
  resetMockDevice();
  resetWidgetSystem();
});

/** Each image file holds its blot number. */
async function publishTimeline(todayKey = '2027-01-07') {
  const widget = createNativeWidget();
  const summaries = [{ dayKey: '2027-01-06' }, { dayKey: '2027-01-05' }];
  const entries = planWidgetTimeline({ todayKey, summaries, hasThumbnail: () => false });
  for (const { imagePath, blotNumber } of entries.slice(0, -1)) {
    await widget.directory.writeFile(imagePath, String(blotNumber));
  }
  await widget.setTimeline(entries);
}

const readImageFile = (imageUri) => Buffer.from(mockDevice.files.get(imageUri).bytes).toString();

function getConfiguredNames(pluginName) {
  const [, { widgets }] = appConfig.expo.plugins.find(([name]) => name === pluginName);
  return widgets.map(({ name }) => name);
}

test('the small widget shows only the number as text', async () => {
  await publishTimeline();

  expect((await readHomeScreen({ size: 'small' })).texts).toEqual(['No. 372']);
});

test('the medium widget adds the date, the streak and the week', async () => {
  await publishTimeline();

  const { texts } = await readHomeScreen({ size: 'medium' });

  expect(texts).toEqual(["TODAY'S BLOT", 'No. 372', 'Thu 7 January', '2-day streak', ...'MTWTFSS']);
});

test.each(['light', 'dark'])('follows the %s theme', async (theme) => {
  await publishTimeline();

  expect((await readHomeScreen({ theme })).backgroundColour).toBe(THEME_COLOURS[theme].surface);
});

test("links to today's blot", async () => {
  await publishTimeline();

  expect((await readHomeScreen()).url).toBe('blotling://today');
});

test.each([
  ['2027-01-07T23:59:59', 372],
  ['2027-01-08T00:00:00', 373],
  ['2027-01-09T12:00:00', 374],
  ['2027-01-10T12:00:00', 375],
  ['2027-01-21T23:59:59', 386],
])('at %s shows blot %d without the app being opened', async (localTime, blotNumber) => {
  await publishTimeline();

  jest.setSystemTime(new Date(localTime));

  const { texts, imageUri } = await readHomeScreen();
  expect(texts).toContain(`No. ${blotNumber}`);
  expect(readImageFile(imageUri)).toBe(String(blotNumber));
});

test.each([
  ['2027-03-14T23:59:59', 'No. 438'],
  ['2027-03-15T00:00:00', 'No. 439'],
])('at %s, after a DST change, shows %s', async (localTime, expectedText) => {
  setTimeZone('America/New_York');
  jest.setSystemTime(new Date('2027-03-10T12:00:00'));
  await publishTimeline('2027-03-10');

  jest.setSystemTime(new Date(localTime));

  expect((await readHomeScreen()).texts).toContain(expectedText);
});

if (Platform.OS === 'ios') {
  test('uses the widget name in app.json', () => {
    createNativeWidget();

    expect([widgetSystem.name]).toEqual(getConfiguredNames('expo-widgets'));
  });

  test('shows no blot once the timeline has run out', async () => {
    await publishTimeline();

    jest.setSystemTime(new Date(2027, 0, 22));

    expect(await readHomeScreen()).toMatchObject({ texts: UNDATED_TEXTS, imageUri: undefined });
  });

  test('shows no blot after a change of time zone that the app has not seen', async () => {
    setTimeZone('Europe/London');
    setLocalTime('2027-01-07 12:00');
    await publishTimeline();

    setTimeZone('Pacific/Chatham');

    expect(await readHomeScreen()).toMatchObject({ texts: UNDATED_TEXTS, imageUri: undefined });
  });

  test('renders the placeholder, which has no props', async () => {
    createNativeWidget();

    expect((await readHomeScreen()).texts).toEqual([]);
  });

  test.each(['small', 'medium'])('the %s widget renders on a tinted home screen', async (size) => {
    await publishTimeline();

    const { texts } = await readHomeScreen({ size, widgetRenderingMode: 'accented' });

    expect(texts).toContain('No. 372');
  });

  test('stores no null or undefined, which UserDefaults rejects', async () => {
    await publishTimeline();

    const json = JSON.stringify(widgetSystem.timeline, (key, value) => value ?? null);

    expect(json).not.toContain('null');
  });
}

if (Platform.OS === 'android') {
  test.each(getConfiguredNames('react-native-android-widget'))(
    'redraws a placed %s when the timeline changes',
    async (widgetName) => {
      widgetSystem.placedWidgets = [{ widgetName, widgetId: 1, width: 150, height: 150 }];

      await publishTimeline();
      await jest.advanceTimersByTimeAsync(0);

      expect(readDrawnAndroidWidget().texts).toEqual(['No. 372']);
    },
  );

  test("renders the day's blot itself once the timeline has run out", async () => {
    await publishTimeline();

    jest.setSystemTime(new Date(2027, 0, 22));

    const { texts, imageUri } = await readHomeScreen();
    const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(imageUri.split(',')[1]));
    expect(texts).toContain('No. 387');
    expect(image.width()).toBe(420);
  });

  test("shows the new zone's blot after a change of time zone that the app has not seen", async () => {
    setTimeZone('Europe/London');
    jest.setSystemTime(new Date('2027-01-07T20:00:00Z'));
    await publishTimeline();

    setTimeZone('Asia/Tokyo');

    expect((await readHomeScreen()).texts).toContain('No. 373');
  });

  test("shows today's blot before the app's first launch", async () => {
    expect((await readHomeScreen()).texts).toContain('No. 372');
  });

  test.each([
    [160, 200, ['No. 372']],
    [320, 320, ['No. 372']],
    [250, 110, ["TODAY'S BLOT", 'No. 372', '2-day streak']],
  ])('at %d by %d shows only the text that fits', async (width, height, expectedTexts) => {
    await publishTimeline();

    await runAndroidWidgetTask({ width, height });

    expect(readDrawnAndroidWidget().texts).toEqual(expectedTexts);
  });
}
