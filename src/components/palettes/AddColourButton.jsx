/** Opens the picker to add a colour to an own palette. On a full palette it states the limit. */
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { getAddColourError, getCapacityError } from '../../colour/paletteRules';
import { useDisplayToast } from '../../context/ToastsContext';
import { usePalettes } from '../../hooks/usePalettes';
import { ColourPickerDialog } from '../colour/ColourPickerDialog';
import { IconButton } from '../shared';

export function AddColourButton({ palette, initialColour, onAdded }) {
  const displayToast = useDisplayToast();
  const { addColour } = usePalettes();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handlePress() {
    const capacityError = getCapacityError(palette);
    if (capacityError) displayToast(capacityError);
    else setIsPickerOpen(true);
  }

  function handleConfirm(colour) {
    addColour(palette.id, colour);
    onAdded?.(colour);
  }

  return (
    <View>
      <IconButton icon={Plus} label={`Add a colour to ${palette.name}`} onPress={handlePress} />
      {isPickerOpen && (
        <ColourPickerDialog
          initialColour={initialColour}
          confirmLabel="Add colour"
          getColourError={(colour) => getAddColourError(palette, colour)}
          onConfirm={handleConfirm}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
