/** A SwatchGrid with as many columns as its width allows. */
import { useState } from 'react';
import { View } from 'react-native';
import { SIZE } from '../../theme';
import { SwatchGrid } from './SwatchGrid';

const PHONE_COLUMN_COUNT = 6;

/** Prefers a multiple of six, which fills every row of a 12- or 24-colour palette. */
function getColumnCount(width) {
  const maxCount = Math.max(1, Math.floor(width / SIZE.touchTarget));
  return maxCount < PHONE_COLUMN_COUNT ? maxCount : maxCount - (maxCount % PHONE_COLUMN_COUNT);
}

export function WrappingSwatchGrid(gridProps) {
  const [columnCount, setColumnCount] = useState(PHONE_COLUMN_COUNT);
  return (
    <View onLayout={({ nativeEvent }) => setColumnCount(getColumnCount(nativeEvent.layout.width))}>
      <SwatchGrid columnCount={columnCount} {...gridProps} />
    </View>
  );
}
