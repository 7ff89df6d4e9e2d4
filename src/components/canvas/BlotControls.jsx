/** The buttons that turn, flip, restyle and reorder the blot. */
import FlipVertical from 'lucide-react-native/icons/carets-to-axis-dashed-horizontal';
import FlipHorizontal from 'lucide-react-native/icons/carets-to-axis-dashed-vertical';
import Droplet from 'lucide-react-native/icons/droplet';
import LayersArrowDown from 'lucide-react-native/icons/layers-arrow-down';
import LayersArrowUp from 'lucide-react-native/icons/layers-arrow-up';
import RefreshCcwDot from 'lucide-react-native/icons/refresh-ccw-dot';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet } from 'react-native';
import { useColours, useThemedStyles } from '../../context/ColoursContext';
import { ROTATION_STEP_DEG } from '../../drawing/blotTransform';
import {
  applyHorizontalFlip,
  applyRotation,
  applyVerticalFlip,
  toggleBlotLayer,
} from '../../drawing/edits';
import { useDrawingValue } from '../../hooks/useCanvasState';
import { RADIUS, SIZE } from '../../theme';
import { Card, SpringPressable } from '../shared';
import { ControlLabel } from './ControlLabel';

function BlotButton({ icon: Icon, caption, label = caption, isSelected, onPress, style }) {
  const colours = useColours();
  const styles = useThemedStyles(createStyles);
  return (
    <SpringPressable
      label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selectedButton, style]}
    >
      <Icon size={SIZE.icon} color={isSelected ? colours.onAccent : colours.text} />
      <ControlLabel tone={isSelected ? 'onAccent' : 'secondaryText'}>{caption}</ControlLabel>
    </SpringPressable>
  );
}

export function BlotControls({ editor, canvasMode, isNarrow }) {
  const styles = useThemedStyles(createStyles);
  const isAbove = useDrawingValue(editor, (drawing) => drawing.blotLayer === 'above');
  const buttons = [
    {
      icon: RotateCw,
      caption: 'Turn',
      onPress: () => editor.applyEdit((drawing) => applyRotation(drawing, ROTATION_STEP_DEG)),
    },
    {
      icon: RefreshCcwDot,
      caption: 'Free turn',
      isSelected: canvasMode.isRotating,
      onPress: canvasMode.toggleRotation,
    },
    {
      icon: FlipHorizontal,
      caption: 'Flip across',
      onPress: () => editor.applyEdit(applyHorizontalFlip),
    },
    {
      icon: FlipVertical,
      caption: 'Flip down',
      onPress: () => editor.applyEdit(applyVerticalFlip),
    },
    {
      icon: Droplet,
      caption: 'Style',
      label: 'Blot style',
      onPress: () => canvasMode.setMode('blotStyle'),
    },
    {
      icon: isAbove ? LayersArrowUp : LayersArrowDown,
      caption: isAbove ? 'Above' : 'Below',
      label: isAbove ? 'Blot above the drawing' : 'Blot below the drawing',
      onPress: () => editor.applyEdit(toggleBlotLayer),
    },
  ];
  return (
    <Card role="toolbar" aria-label="Blot" style={[styles.card, isNarrow && styles.grid]}>
      {buttons.map((button, index) => (
        <BlotButton key={index} style={isNarrow && styles.gridButton} {...button} />
      ))}
    </Card>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    card: { flexDirection: 'row', padding: 0, borderRadius: RADIUS.control },
    button: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: SIZE.touchTarget,
      minHeight: SIZE.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      borderRadius: RADIUS.control,
    },
    grid: { flexWrap: 'wrap' },
    gridButton: { width: '50%' },
    selectedButton: { backgroundColor: colours.accent },
  });
