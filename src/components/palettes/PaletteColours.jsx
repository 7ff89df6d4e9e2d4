/** An own palette's swatches, with the controls that add and remove one. */
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getColourName } from '../../colour/getColourName';
import { DEFAULT_BLOT_SETTINGS } from '../../drawing/createDrawing';
import { usePalettes } from '../../hooks/usePalettes';
import { SPACING } from '../../theme';
import { WrappingSwatchGrid } from '../colour/WrappingSwatchGrid';
import { IconButton, Row } from '../shared';
import { AddColourButton } from './AddColourButton';

export function PaletteColours({ palette }) {
  const { removeColour } = usePalettes();
  const [selectedColour, setSelectedColour] = useState(null);

  function handleRemovePress() {
    removeColour(palette.id, selectedColour);
    setSelectedColour(null);
  }

  return (
    <View style={styles.container}>
      <WrappingSwatchGrid
        label={`Colours of ${palette.name}`}
        colours={palette.colours}
        selectedColour={selectedColour}
        onSelect={(colour) => setSelectedColour(colour === selectedColour ? null : colour)}
      >
        <AddColourButton
          palette={palette}
          initialColour={selectedColour ?? DEFAULT_BLOT_SETTINGS.blotStyle.colour}
        />
      </WrappingSwatchGrid>
      {selectedColour && (
        <Row
          label={getColourName(selectedColour)}
          description={selectedColour.toUpperCase()}
          style={styles.selection}
        >
          <IconButton icon={Trash} label="Remove colour" onPress={handleRemovePress} />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, padding: SPACING.xs, paddingVertical: SPACING.sm },
  selection: { padding: SPACING.sm, paddingBottom: SPACING.xs },
});
