/** A bar under the app that opens the stand-ins' controls. */
import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { THEME_COLOURS } from '../../src/theme';
import { StylusControls } from './StylusControls';
import { BillingControls } from './BillingControls';
import { CloudControls } from './CloudControls';
import { LibraryControls } from './LibraryControls';
import { ReminderControls } from './ReminderControls';
import { PanelButton, PanelSection } from './PanelParts';

export function DevPanel({ services, restartApp }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.panel}>
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.bar}
      >
        <Text style={styles.barLabel}>Dev panel</Text>
      </Pressable>
      <ScrollView style={isOpen ? styles.openControls : styles.closedControls}>
        <PanelSection title="App">
          <PanelButton label="Restart" onPress={restartApp} />
        </PanelSection>
        <StylusControls services={services} />
        <BillingControls services={services} />
        <CloudControls services={services} />
        <LibraryControls services={services} restartApp={restartApp} />
        <ReminderControls services={services} restartApp={restartApp} />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: THEME_COLOURS.dark.deepBackground },
  bar: { height: 24, alignItems: 'center', justifyContent: 'center' },
  barLabel: { color: THEME_COLOURS.dark.secondaryText, fontSize: 11 },
  openControls: { maxHeight: 260 },
  closedControls: { display: 'none' },
});
