/** A slider of whole numbers under its name and value. */
import Slider from '@react-native-community/slider';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColours } from '../../context/ColoursContext';
import { clamp } from '../../drawing/interpolation';
import { SIZE } from '../../theme';
import { ControlLabel } from './ControlLabel';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** In dp. The track's touch target extends this far over the label, and below the component. */
const TARGET_OVERLAP = 7;

/** `onPreview` receives each value during a drag, and `onChange` the value at its end. */
export function LabelledSlider({ label, unit = '', value, range, onPreview, onChange, style }) {
  const colours = useColours();
  const [draggedValue, setDraggedValue] = useState(null);
  const isDraggingRef = useRef(false);
  const valueText = `${draggedValue ?? value}${unit}`;

  function previewValue(nextValue) {
    isDraggingRef.current = true;
    setDraggedValue(Math.round(nextValue));
    onPreview(Math.round(nextValue));
  }

  function commitValue(nextValue) {
    isDraggingRef.current = false;
    setDraggedValue(null);
    onChange(Math.round(nextValue));
  }

  // A hardware keyboard changes the value without a drag.
  function handleValueChange(nextValue) {
    if (isDraggingRef.current) previewValue(nextValue);
    else commitValue(nextValue);
  }

  function handleAccessibilityAction({ nativeEvent }) {
    const delta = nativeEvent.actionName === 'increment' ? range.step : -range.step;
    onChange(clamp(value + delta, range.minimumValue, range.maximumValue));
  }

  return (
    <View
      accessible
      // role="slider" does not give the adjustable trait on iOS.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={style}
    >
      <View style={styles.labels}>
        <ControlLabel>{label}</ControlLabel>
        <ControlLabel tone="text">{valueText}</ControlLabel>
      </View>
      <View aria-hidden style={styles.track}>
        <Slider
          {...range}
          tapToSeek
          value={value}
          minimumTrackTintColor={colours.accent}
          maximumTrackTintColor={colours.track}
          thumbTintColor={colours.accent}
          onSlidingStart={previewValue}
          onValueChange={handleValueChange}
          onSlidingComplete={commitValue}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const OPACITY_RANGE = { minimumValue: 5, maximumValue: 100, step: 5 };

/** `opacity` and the callbacks' arguments run from 0 to 1. */
export function OpacitySlider({ opacity, onPreview, onChange, ...sliderProps }) {
  return (
    <LabelledSlider
      unit="%"
      range={OPACITY_RANGE}
      value={Math.round(opacity * 100)}
      onPreview={(percentage) => onPreview(percentage / 100)}
      onChange={(percentage) => onChange(percentage / 100)}
      {...sliderProps}
    />
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  track: { marginVertical: -TARGET_OVERLAP },
  slider: { height: SIZE.touchTarget },
});
