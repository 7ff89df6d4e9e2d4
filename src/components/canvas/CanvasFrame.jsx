/** Places the top bar, the page (its children) and the toolbar as `layout` says. */
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemedStyles } from '../../context/ColoursContext';
import { MaxFontScaleContext } from './ControlLabel';

/** Larger labels would take the page's space. The sheets' labels grow in full. */
const MAX_TOOLBAR_FONT_SCALE = 1.3;

export function CanvasFrame({ layout, isCovered, topBar, toolbar, children }) {
  const styles = useThemedStyles(createStyles);
  const { top, right, bottom, left } = useSafeAreaInsets();
  const railDirection = layout.isLeftHanded ? 'row-reverse' : 'row';
  return (
    <MaxFontScaleContext value={MAX_TOOLBAR_FONT_SCALE}>
      <View
        aria-hidden={isCovered}
        // Otherwise a change of aria-hidden would unflatten this view and reattach its children.
        collapsable={false}
        style={[
          styles.screen,
          { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
        ]}
      >
        {!layout.hasWideRail && topBar}
        <View
          testID="canvas-body"
          style={[styles.fill, { flexDirection: layout.hasRail ? railDirection : 'column' }]}
        >
          {children}
          <View style={styles.fill}>
            {layout.hasWideRail && topBar}
            {toolbar}
          </View>
        </View>
      </View>
    </MaxFontScaleContext>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colours.background },
    fill: { flex: 1 },
  });
