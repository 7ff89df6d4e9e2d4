/** The theme and haptics settings. */
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { StyleSheet, View } from 'react-native';
import { useSetting } from '../../hooks/useSetting';
import { SPACING } from '../../theme';
import { Row, RowGroup, SegmentedControl, SwitchRow } from '../shared';

const THEME_LABELS = { system: 'System', light: 'Light', dark: 'Dark' };

export function AppearanceSection() {
  const [themeMode, setThemeMode] = useSetting('themeMode');
  const [hapticsOn, setHapticsOn] = useSetting('hapticsOn');
  return (
    <RowGroup title="Look and feel">
      <View>
        <Row icon={SunMoon} iconTone="purple" label="Theme" />
        <SegmentedControl
          label="Theme"
          optionLabels={THEME_LABELS}
          value={themeMode}
          onChange={setThemeMode}
          style={styles.themeControl}
        />
      </View>
      <SwitchRow
        icon={Vibrate}
        iconTone="pink"
        label="Haptics"
        description="A light tap when you press"
        isOn={hapticsOn}
        onChange={setHapticsOn}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  themeControl: { marginHorizontal: SPACING.md, marginBottom: SPACING.md },
});
