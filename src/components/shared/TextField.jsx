/** A labelled text input with an inline error. It shakes when an error appears. */
import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, TextInput, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useColours, useThemedStyles } from '../../context/ColoursContext';
import { RADIUS, SIZE, SPACING, TEXT_STYLES } from '../../theme';
import { AppText, MAX_FONT_SCALE } from './AppText';

const SHAKE_OFFSETS = [-8, 8, -5, 5, 0];
const SHAKE_STEP_MS = 50;

/** `hint` shows while there is no error. A changed `submitCount` repeats the shake. */
export function TextField({
  label,
  hint,
  errorMessage,
  submitCount,
  style,
  onBlur,
  ...inputProps
}) {
  const colours = useColours();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const shakeOffset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: shakeOffset.get() }] }));

  useEffect(() => {
    if (!errorMessage) return;
    AccessibilityInfo.announceForAccessibility(errorMessage);
    const steps = SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration: SHAKE_STEP_MS }));
    shakeOffset.set(withSequence(...steps));
  }, [errorMessage, submitCount, shakeOffset]);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={styles.field}>
      <AppText variant="smallLabel" tone="secondaryText">
        {label}
      </AppText>
      <Animated.View style={shakeStyle}>
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colours.secondaryText}
          selectionColor={colours.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            styles.input,
            isFocused && styles.focusedInput,
            errorMessage && styles.invalidInput,
            style,
          ]}
          {...inputProps}
        />
      </Animated.View>
      {errorMessage && (
        <AppText role="alert" variant="small" tone="error">
          {errorMessage}
        </AppText>
      )}
      {hint && !errorMessage && (
        <AppText variant="small" tone="secondaryText">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    field: { gap: SPACING.sm },
    input: {
      minHeight: SIZE.button,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      borderColor: colours.track,
      backgroundColor: colours.raisedSurface,
      color: colours.text,
      fontFamily: TEXT_STYLES.body.fontFamily,
      fontSize: TEXT_STYLES.subheading.fontSize,
    },
    focusedInput: { borderColor: colours.accent },
    invalidInput: { borderColor: colours.error },
  });
