/** A bottom sheet that leaves the page visible. */
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Sheet } from '../shared';

export function CanvasSheet({ layout, ...sheetProps }) {
  const insets = useSafeAreaInsets();
  const { height, margins } = layout.sheet;
  const [leftMargin, rightMargin] = layout.isLeftHanded ? [...margins].reverse() : margins;
  return (
    <Sheet
      hasScrim={false}
      maxHeight={height + insets.bottom}
      style={{ marginLeft: insets.left + leftMargin, marginRight: insets.right + rightMargin }}
      {...sheetProps}
    />
  );
}
