/** Each text field sits in a scroll view that ends above the keyboard, which then reveals it. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { DIALOGS, SCREENS, openView } from '../../support/app/appViews';
import { PHONE_WINDOW } from '../../support/app/renderApp';

const KEYBOARD_HEIGHT = 336;

function findAncestor(element, type) {
  return element.type === type ? element : findAncestor(element.parent, type);
}

/** Opens the keyboard and resolves to the height that the views around `field` leave for it. */
async function measureKeyboardInset(field) {
  // iOS applies this inset natively.
  const { automaticallyAdjustKeyboardInsets } = findAncestor(field, ScrollView).props;
  const nativeInset =
    Platform.OS === 'ios' && automaticallyAdjustKeyboardInsets ? KEYBOARD_HEIGHT : 0;

  const [container] = findAncestor(field, KeyboardAvoidingView).children;
  const layout = { x: 0, y: 0, width: PHONE_WINDOW.width, height: PHONE_WINDOW.height };
  const endCoordinates = { screenY: layout.height - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  await act(async () => {
    fireEvent(container, 'layout', { nativeEvent: { layout }, persist: jest.fn() });
    DeviceEventEmitter.emit(eventName, { endCoordinates });
  });
  return nativeInset + StyleSheet.flatten(container.props.style).paddingBottom;
}

test.each([
  ['Title', 'Result'],
  ['Blot number or code', 'Enter number'],
  ['Palette name', 'Rename palette'],
  ['Hex code', 'Mix a colour'],
])('"%s" on %s is inset once by the keyboard height', async (label, viewName) => {
  await openView([...SCREENS, ...DIALOGS].find(({ name }) => name === viewName));

  expect(await measureKeyboardInset(screen.getByLabelText(label))).toBe(KEYBOARD_HEIGHT);
});
