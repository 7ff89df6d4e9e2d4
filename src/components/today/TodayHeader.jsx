/** The wordmark, the date and the Settings button. */
import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { formatDayKey } from '../../calendar/dayKeys';
import { SPACING } from '../../theme';
import { AppText, IconButton } from '../shared';

export function TodayHeader({ todayKey }) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText
          role="heading"
          variant="wordmark"
          tone="accentText"
          allowFontScaling={false}
          style={styles.wordmark}
        >
          Blotling
        </AppText>
        <AppText variant="small" tone="secondaryText">
          {formatDayKey(todayKey, 'dddd D MMMM')}
        </AppText>
      </View>
      <IconButton
        icon={Settings}
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  wordmark: { textTransform: 'uppercase' },
});
