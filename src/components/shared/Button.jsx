/** A labelled button. */
import { useRef } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColours, useThemedStyles } from '../../context/ColoursContext';
import { RADIUS, SIZE, SPACING } from '../../theme';
import { AppText } from './AppText';
import { LockIcon } from './LockIcon';
import { SpringPressable } from './SpringPressable';

const CONTENT_TONES = {
  primary: 'onAccent',
  secondary: 'text',
  plain: 'accentText',
  destructive: 'onError',
};

/** `variant` is a key of CONTENT_TONES. A busy button shows a spinner and ignores presses. */
export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isBusy,
  isLocked,
  disabled,
  onPress,
  style,
  ...pressableProps
}) {
  const styles = useThemedStyles(createStyles);
  const tone = CONTENT_TONES[variant];
  const contentColour = useColours()[tone];
  const isPressPendingRef = useRef(false);

  // A busy thread receives both presses of a double press in one task, before the next render.
  function handlePress() {
    if (isPressPendingRef.current) return;
    isPressPendingRef.current = true;
    Promise.resolve().then(() => {
      isPressPendingRef.current = false;
    });
    onPress();
  }

  return (
    <SpringPressable
      label={label}
      isLocked={isLocked}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      onPress={handlePress}
      style={[styles.button, styles[variant], style]}
      {...pressableProps}
    >
      {isBusy && <ActivityIndicator color={contentColour} />}
      {Icon && !isBusy && <Icon size={SIZE.icon} color={contentColour} />}
      <AppText variant="button" tone={tone} isCentred style={styles.label}>
        {label}
      </AppText>
      {isLocked && <LockIcon tone={tone} />}
    </SpringPressable>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    button: {
      minHeight: SIZE.button,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.control,
    },
    label: { flexShrink: 1 },
    primary: { backgroundColor: colours.accent },
    secondary: {
      backgroundColor: colours.raisedSurface,
      borderWidth: 1,
      borderColor: colours.strongBorder,
    },
    plain: { minHeight: SIZE.touchTarget },
    destructive: { backgroundColor: colours.error },
  });
