/** Every way to choose a colour, for the brush and for the blot's ink. */
import Blend from 'lucide-react-native/icons/blend';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalettes } from '../../hooks/usePalettes';
import { useUnlockGuard } from '../../hooks/useUnlockGuard';
import { SIZE, SPACING } from '../../theme';
import { AddColourButton } from '../palettes/AddColourButton';
import { PaletteNameDialog } from '../palettes/PaletteNameDialog';
import { Button } from '../shared';
import { ColourPickerDialog } from './ColourPickerDialog';
import { EyedropperButton } from './EyedropperButton';
import { PaletteTabs } from './PaletteTabs';
import { WrappingSwatchGrid } from './WrappingSwatchGrid';

export function PaletteChooser({ colour, onColourChange, onEyedropperPress }) {
  const { ownPalettes, activePalette, createPalette } = usePalettes();
  const { isLocked, runWhenUnlocked } = useUnlockGuard();
  const [dialogName, setDialogName] = useState(null);
  const openDialog = (name) => runWhenUnlocked(() => setDialogName(name));
  const closeDialog = () => setDialogName(null);

  return (
    <View style={styles.chooser}>
      <PaletteTabs />
      <WrappingSwatchGrid
        label={activePalette.name}
        colours={activePalette.colours}
        selectedColour={colour}
        onSelect={onColourChange}
      >
        {ownPalettes.includes(activePalette) && (
          <AddColourButton
            palette={activePalette}
            initialColour={colour}
            onAdded={onColourChange}
          />
        )}
      </WrappingSwatchGrid>
      <View style={styles.actions}>
        <Button
          label="Mix"
          icon={isLocked ? null : Blend}
          variant="secondary"
          isLocked={isLocked}
          onPress={() => openDialog('mix')}
          style={styles.button}
        />
        <Button
          label="New palette"
          icon={isLocked ? null : Plus}
          variant="secondary"
          isLocked={isLocked}
          onPress={() => openDialog('newPalette')}
          style={styles.button}
        />
        <EyedropperButton onPress={onEyedropperPress} />
      </View>

      {dialogName === 'mix' && (
        <ColourPickerDialog
          initialColour={colour}
          confirmLabel="Use colour"
          onConfirm={onColourChange}
          onClose={closeDialog}
        />
      )}
      {dialogName === 'newPalette' && (
        <PaletteNameDialog
          title="New palette"
          confirmLabel="Create"
          onConfirm={(name) => createPalette(name, [colour])}
          onClose={closeDialog}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { gap: SPACING.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  button: { flexGrow: 1, minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.sm },
});
