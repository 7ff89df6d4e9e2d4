/** The stand-ins' controls, under the app, and the tab that opens them. */
import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SIZE, SPACING, THEME_COLOURS } from '../../src/theme';
import { BillingControls } from './BillingControls';
import { CloudControls } from './CloudControls';
import { LibraryControls } from './LibraryControls';
import { PanelButton, PanelSection } from './PanelParts';
import { ReminderControls } from './ReminderControls';
import { StylusControls } from './StylusControls';

export function DevPanel({ services, restartApp }) {
  const [isOpen, setIsOpen] = useState(false);
  const insets = useSafeAreaInsets();
  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev panel"
        aria-expanded={isOpen}
        hitSlop={{ bottom: SPACING.lg }}
        onPress={() => setIsOpen(!isOpen)}
        style={[styles.tab, { top: insets.top }]}
      >
        <Text allowFontScaling={false} style={styles.tabLabel}>
          Dev
        </Text>
      </Pressable>
      <ScrollView
        style={isOpen ? styles.openControls : styles.closedControls}
        contentContainerStyle={{ paddingBottom: insets.bottom, paddingLeft: insets.left }}
      >
        <PanelSection title="App">
          <PanelButton label="Restart" onPress={restartApp} />
        </PanelSection>
        <StylusControls services={services} />
        <BillingControls services={services} />
        <CloudControls services={services} />
        <LibraryControls services={services} restartApp={restartApp} />
        <ReminderControls services={services} restartApp={restartApp} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  // Left of the centre, above the title: no screen has a control there, even at 320 px.
  tab: {
    position: 'absolute',
    right: '55%',
    width: SIZE.touchTarget,
    alignItems: 'center',
    borderBottomLeftRadius: RADIUS.small,
    borderBottomRightRadius: RADIUS.small,
    backgroundColor: THEME_COLOURS.dark.track,
  },
  tabLabel: { color: THEME_COLOURS.dark.text, fontSize: 10, lineHeight: 12 },
  openControls: { maxHeight: 260, backgroundColor: THEME_COLOURS.dark.deepBackground },
  closedControls: { display: 'none' },
});
