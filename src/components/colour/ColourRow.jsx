/** The active palette's swatches under the page. It scrolls sideways when they do not fit. */
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { BASE_PALETTE } from '../../colour/builtInPalettes';
import { usePalettes } from '../../hooks/usePalettes';
import { SIZE } from '../../theme';
import { SwatchGrid } from './SwatchGrid';

/** The last `colour` from outside the palette stays available as the first swatch. */
export function ColourRow({ colour, onColourChange, rowCount }) {
  const scrollViewRef = useRef(null);
  const { activePalette } = usePalettes();
  const paletteColours = (activePalette.colours.length > 0 ? activePalette : BASE_PALETTE).colours;
  const [extraColour, setExtraColour] = useState(null);
  if (colour !== extraColour && !paletteColours.includes(colour)) setExtraColour(colour);

  const hasExtraSwatch = extraColour !== null && !paletteColours.includes(extraColour);
  const colours = hasExtraSwatch ? [extraColour, ...paletteColours] : paletteColours;
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      alwaysBounceHorizontal={false}
      persistentScrollbar
      onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}
      // A fixed height, so that a short palette does not resize the page.
      style={[styles.scrollView, { height: rowCount * SIZE.touchTarget }]}
      contentContainerStyle={styles.content}
    >
      <SwatchGrid
        label="Colours"
        colours={colours}
        columnCount={Math.ceil(Math.max(colours.length, BASE_PALETTE.colours.length) / rowCount)}
        selectedColour={colour}
        onSelect={onColourChange}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1 },
});
