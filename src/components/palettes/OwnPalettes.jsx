/** The user's palettes, newest first, under the row that creates one. */
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { MAX_PALETTE_COLOUR_COUNT } from '../../colour/paletteRules';
import { usePalettes } from '../../hooks/usePalettes';
import { ButtonRow, RowGroup } from '../shared';
import { OwnPaletteCard } from './OwnPaletteCard';
import { PaletteNameDialog } from './PaletteNameDialog';

export function OwnPalettes() {
  const { ownPalettes, createPalette } = usePalettes();
  const [isCreating, setIsCreating] = useState(false);
  return (
    <>
      <RowGroup title="Your palettes">
        <ButtonRow
          icon={Plus}
          label="New palette"
          description={`Keep up to ${MAX_PALETTE_COLOUR_COUNT} colours.`}
          onPress={() => setIsCreating(true)}
        />
      </RowGroup>
      {ownPalettes.map((palette) => (
        <OwnPaletteCard key={palette.id} palette={palette} />
      ))}
      {isCreating && (
        <PaletteNameDialog
          title="New palette"
          confirmLabel="Create"
          onConfirm={(name) => createPalette(name, [])}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
