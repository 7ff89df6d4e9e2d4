/** Every sheet is modal: to screen readers, and to Android's back button. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { SHEETS, openView } from '../../support/app/appViews';
import { findHeading } from '../../support/app/renderApp';

/** Android's back button, or on iOS VoiceOver's escape gesture on the sheet's heading. */
function sendBackAction(sheetName) {
  return act(async () => {
    if (Platform.OS === 'android') DeviceEventEmitter.emit('hardwareBackPress');
    else fireEvent(screen.getByRole('heading', { name: sheetName }), 'accessibilityEscape');
  });
}

describe.each(SHEETS)('$name', (sheet) => {
  test('hides its screen from screen readers', async () => {
    await openView(sheet);

    expect(screen.queryByRole('heading', { name: sheet.screenHeading })).not.toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Back' })).not.toBeOnTheScreen();
  });

  test("closes on the system's back action and leaves its screen open", async () => {
    await openView(sheet);

    await sendBackAction(sheet.name);

    expect(await findHeading(sheet.screenHeading)).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: sheet.name })).not.toBeOnTheScreen();
  });
});
