/** Back, the blot's number or code, undo, redo and "Done". */
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { formatBlotLabel } from '../../blot/blotReference';
import { useThemedStyles } from '../../context/ColoursContext';
import { useDrawingValue, useUndoState } from '../../hooks/useCanvasState';
import { RADIUS, SIZE, SPACING } from '../../theme';
import { BackButton, IconButton, SpringPressable } from '../shared';
import { ToolbarText } from './ToolbarText';
import { TOP_BAR_HEIGHT } from './getCanvasLayout';

export function CanvasTopBar({ editor, onDonePress }) {
  const styles = useThemedStyles(createStyles);
  const blotLabel = useDrawingValue(editor, formatBlotLabel);
  const { canUndo, canRedo } = useUndoState(editor);
  return (
    <View style={styles.bar}>
      <BackButton />
      <ToolbarText role="heading" variant="smallBlotNumber" tone="text" style={styles.title}>
        {blotLabel}
      </ToolbarText>
      <IconButton icon={Undo} label="Undo" disabled={!canUndo} onPress={editor.undoEdit} />
      <IconButton icon={Redo} label="Redo" disabled={!canRedo} onPress={editor.redoEdit} />
      <SpringPressable label="Done" onPress={onDonePress} style={styles.doneButton}>
        <ToolbarText variant="button" tone="onAccent">
          Done
        </ToolbarText>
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
    doneButton: {
      height: SIZE.touchTarget,
      justifyContent: 'center',
      marginLeft: SPACING.xs,
      paddingHorizontal: SPACING.md,
      borderRadius: RADIUS.control,
      backgroundColor: colours.accent,
    },
  });
