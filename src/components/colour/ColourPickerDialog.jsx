/** Mixes any colour, by touch or from a hex code. It is open while it is mounted. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ColorPicker, { HueSlider, Panel1, Preview } from 'reanimated-color-picker';
import { getColourName } from '../../colour/getColourName';
import { parseHexInput } from '../../colour/parseHexInput';
import { useThemedStyles } from '../../context/ColoursContext';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { RADIUS, SIZE, SPACING } from '../../theme';
import { AppText, Dialog, DialogActions, TextField } from '../shared';

const PANEL_HEIGHT = 168;
const THUMB_SIZE = 30;

/** `getColourError(colour)` may return a message that refuses the colour. */
export function ColourPickerDialog({
  initialColour,
  confirmLabel,
  getColourError,
  onConfirm,
  onClose,
}) {
  const styles = useThemedStyles(createStyles);
  const { isWide, isTablet, hasLargeText } = useScreenLayout();
  // A phone in landscape has the height for one row.
  const isRow = isWide && !isTablet && !hasLargeText;
  const isFieldStacked = isRow || hasLargeText;
  const [colour, setColour] = useState(initialColour);
  const [hexText, setHexText] = useState(initialColour.toUpperCase());
  const [errorMessage, setErrorMessage] = useState(null);

  function handleHexChange(text) {
    setHexText(text);
    setColour((previousColour) => parseHexInput(text).colour ?? previousColour);
    setErrorMessage(null);
  }

  function handleConfirm() {
    const message = parseHexInput(hexText).errorMessage ?? getColourError?.(colour);
    if (message) {
      setErrorMessage(message);
      return;
    }
    onConfirm(colour);
    onClose();
  }

  return (
    <Dialog title="Mix a colour" onClose={onClose}>
      <ColorPicker
        value={colour}
        boundedThumb
        thumbSize={THUMB_SIZE}
        sliderThickness={SIZE.touchTarget}
        colorAnnouncementFormat="hex"
        onCompleteJS={({ hex }) => handleHexChange(hex.toUpperCase())}
        style={isRow ? styles.row : styles.column}
      >
        {/* First, so that the keyboard does not cover the field. */}
        <View style={[isFieldStacked ? styles.column : styles.row, isRow && styles.cell]}>
          <View style={!isFieldStacked && styles.cell}>
            <TextField
              label="Hex code"
              value={hexText}
              errorMessage={errorMessage}
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              returnKeyType="done"
              selectTextOnFocus
              onChangeText={handleHexChange}
              onSubmitEditing={handleConfirm}
            />
          </View>
          <View style={[styles.sample, !isFieldStacked && styles.cell]}>
            <AppText variant="smallLabel" tone="secondaryText" numberOfLines={1}>
              {getColourName(colour)}
            </AppText>
            <Preview hideText hideInitialColor disableOpacityTexture style={styles.preview} />
          </View>
        </View>
        <View style={isRow && styles.cell}>
          <Panel1 accessibilityLabel="Saturation and brightness" style={styles.panel} />
        </View>
        <HueSlider accessibilityLabel="Hue" vertical={isRow} style={styles.slider} />
      </ColorPicker>
      <DialogActions confirmLabel={confirmLabel} onConfirm={handleConfirm} onCancel={onClose} />
    </Dialog>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    panel: { height: PANEL_HEIGHT, borderRadius: RADIUS.control },
    slider: { borderRadius: RADIUS.control },
    row: { flexDirection: 'row', gap: SPACING.md },
    column: { gap: SPACING.md },
    cell: { flex: 1 },
    sample: { gap: SPACING.sm },
    preview: {
      height: SIZE.button,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      borderColor: colours.track,
    },
  });
