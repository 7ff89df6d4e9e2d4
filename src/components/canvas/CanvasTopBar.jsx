/** Back, the blot's number or code, undo, redo and "Done". */
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { formatBlotLabel } from '../../blot/blotReference';
import { useThemedStyles } from '../../context/ColoursContext';
import { useDrawingValue, useUndoState } from '../../hooks/useCanvasState';
import { RADIUS, SIZE, SPACING } from '../../theme';
import { BackButton, IconButton, SpringPressable } from '../shared';
import { ControlLabel } from './ControlLabel';
import { TOP_BAR_HEIGHT } from './getCanvasLayout';

export function CanvasTopBar({ editor, onDonePress }) {
  const styles = useThemedStyles(createStyles);
  const blotLabel = useDrawingValue(editor, formatBlotLabel);
  const isCode = useDrawingValue(editor, (drawing) => drawing.blotKind === 'random');
  const { canUndo, canRedo } = useUndoState(editor);
  return (
    <View style={styles.bar}>
      <BackButton />
      <ControlLabel
        role="heading"
        variant="smallBlotNumber"
        tone="text"
        style={[styles.title, isCode && styles.code]}
      >
        {blotLabel}
      </ControlLabel>
      <IconButton icon={Undo} label="Undo" disabled={!canUndo} onPress={editor.undoEdit} />
      <IconButton icon={Redo} label="Redo" disabled={!canRedo} onPress={editor.redoEdit} />
      <SpringPressable label="Done" onPress={onDonePress} style={styles.doneButton}>
        <ControlLabel variant="button" tone="onAccent">
          Done
        </ControlLabel>
      </SpringPressable>
    </View>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    bar: {
      height: TOP_BAR_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      paddingHorizontal: SPACING.sm,
    },
    title: { flex: 1, marginLeft: SPACING.xs },
    // Seven capitals are wider than a number, and must fit on a 320 dp screen.
    code: { fontSize: 15 },
    doneButton: {
      height: SIZE.touchTarget,
      justifyContent: 'center',
      marginLeft: SPACING.xs,
      paddingHorizontal: SPACING.md,
      borderRadius: RADIUS.control,
      backgroundColor: colours.accent,
    },
  });
