/** The top row of a screen: back button, title, and the screen's actions as children. */
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { AppText } from './AppText';
import { BackButton } from './BackButton';

export function TitleBar({ title, titleVariant = 'title', children }) {
  return (
    <View style={styles.bar}>
      <BackButton />
      <AppText
        role="heading"
        variant={titleVariant}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
