/** A bottom sheet that covers the toolbar and leaves the page visible. */
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Sheet } from '../shared';

function getRailMargins({ viewSize, isLeftHanded }, insets) {
  return {
    marginLeft: insets.left + (isLeftHanded ? 0 : viewSize.width),
    marginRight: insets.right + (isLeftHanded ? viewSize.width : 0),
  };
}

export function CanvasSheet({ layout, ...sheetProps }) {
  const insets = useSafeAreaInsets();
  return (
    <Sheet
      hasScrim={false}
      maxHeight={layout.sheetHeight + insets.bottom}
      style={layout.hasWideRail ? getRailMargins(layout, insets) : undefined}
      {...sheetProps}
    />
  );
}
