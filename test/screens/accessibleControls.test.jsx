/** What a screen reader is told about each control of each screen, sheet and dialog. */
import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import Lock from 'lucide-react-native/icons/lock';
import { DIALOGS, SCREENS, SHEETS, openView } from '../support/app/appViews';

const HANDLER_NAMES = ['onClick', 'onChangeText', 'onAccessibilityAction'];
const STATE_MATCHERS_BY_ROLE = {
  button: {},
  textbox: {},
  radio: { checked: expect.any(Boolean) },
  switch: { checked: expect.any(Boolean) },
  tab: { selected: expect.any(Boolean) },
  adjustable: { valueText: expect.any(String) },
};

// A scrim is pressable but not accessible: its sheet or dialog has a button with the same action.
function isControl({ type, props }) {
  const hasHandler = HANDLER_NAMES.some((handlerName) => props[handlerName]);
  return typeof type === 'string' && hasHandler && props.accessible !== false;
}

function describeControl(element) {
  const { type, props } = element;
  const { accessibilityValue } = { ...props, ...props.jestAnimatedProps?.value };
  return {
    role: type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole),
    label: props['aria-label'] ?? props.accessibilityLabel,
    valueText: props['aria-valuetext'] ?? accessibilityValue?.text,
    hasLockIcon: element.findAllByType(Lock).length > 0,
    ...props.accessibilityState,
  };
}

function listControls() {
  return screen.root
    .findAll(isControl)
    .filter((element) => !isHiddenFromAccessibility(element))
    .map(describeControl);
}

test("the sweep finds the Canvas's buttons, radios, sliders and lock", async () => {
  await openView({ ...SCREENS.find(({ name }) => name === 'Canvas'), isLocked: true });

  expect(listControls()).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ role: 'button', label: 'Undo', disabled: true }),
      expect.objectContaining({ role: 'radio', label: 'Pen', checked: true }),
      expect.objectContaining({ role: 'adjustable', label: 'Opacity', valueText: '100%' }),
      expect.objectContaining({ label: 'Eyedropper, locked', hasLockIcon: true }),
    ]),
  );
});

test.each([...SCREENS, ...SHEETS, ...DIALOGS])(
  'every control of $name has a role, a label and its state',
  async (view) => {
    await openView(view);

    const controls = listControls();

    expect(controls).not.toHaveLength(0);
    for (const control of controls) {
      expect(Object.keys(STATE_MATCHERS_BY_ROLE)).toContain(control.role);
      expect(control).toMatchObject({
        label: expect.stringMatching(control.hasLockIcon ? /., locked$/ : /./),
        ...STATE_MATCHERS_BY_ROLE[control.role],
      });
    }
  },
);
