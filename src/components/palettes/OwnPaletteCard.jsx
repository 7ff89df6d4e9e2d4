/** One of the user's palettes: select it, edit its colours, rename it or delete it. */
import Palette from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_PALETTE_COLOUR_COUNT } from '../../colour/paletteRules';
import { usePalettes } from '../../hooks/usePalettes';
import { Button, ConfirmDialog, Row, RowGroup, SpringPressable } from '../shared';
import { PaletteColours } from './PaletteColours';
import { PaletteNameDialog } from './PaletteNameDialog';
import { SelectionMark } from './SelectionMark';

export function OwnPaletteCard({ palette }) {
  const { activePalette, selectPalette, renamePalette, deletePalette } = usePalettes();
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);
  const isSelected = palette.id === activePalette.id;
  const description =
    palette.colours.length === 0
      ? 'Add its first colour below'
      : `${palette.colours.length} of ${MAX_PALETTE_COLOUR_COUNT} colours`;
  return (
    <View>
      <RowGroup>
        <SpringPressable
          role="radio"
          aria-checked={isSelected}
          label={palette.name}
          accessibilityHint={description}
          onPress={() => selectPalette(palette.id)}
        >
          <Row icon={Palette} iconTone="pink" label={palette.name} description={description}>
            <SelectionMark isSelected={isSelected} />
          </Row>
        </SpringPressable>
        <PaletteColours palette={palette} />
        <View style={styles.actions}>
          <Button
            label="Rename"
            aria-label={`Rename ${palette.name}`}
            icon={Pencil}
            variant="plain"
            onPress={() => setDialogName('rename')}
            style={styles.action}
          />
          <Button
            label="Delete"
            aria-label={`Delete ${palette.name}`}
            icon={Trash}
            variant="plain"
            onPress={() => setDialogName('delete')}
            style={styles.action}
          />
        </View>
      </RowGroup>

      {dialogName === 'rename' && (
        <PaletteNameDialog
          title="Rename palette"
          initialName={palette.name}
          confirmLabel="Save"
          onConfirm={(name) => renamePalette(palette.id, name)}
          onClose={closeDialog}
        />
      )}
      {dialogName === 'delete' && (
        <ConfirmDialog
          title={`Delete “${palette.name}”?`}
          message="Your drawings keep their colours. This can't be undone."
          confirmLabel="Delete palette"
          onConfirm={() => deletePalette(palette.id)}
          onCancel={closeDialog}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  action: { flexGrow: 1 },
});
