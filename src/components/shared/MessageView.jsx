/** The empty or error state of a screen: an icon, a title, a hint, and actions as children. */
import { StyleSheet, View } from 'react-native';
import { useColours, useThemedStyles } from '../../context/ColoursContext';
import { RADIUS, SIZE, SPACING } from '../../theme';
import { AppText } from './AppText';

const ICON_SIZE = 36;

export function MessageView({ icon: Icon, title, message, children }) {
  const colours = useColours();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon size={ICON_SIZE} strokeWidth={1.5} color={colours.accentText} />
      </View>
      <AppText variant="subheading" isCentred>
        {title}
      </AppText>
      <AppText tone="secondaryText" isCentred>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      maxWidth: SIZE.dialogMaxWidth,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      padding: SPACING.xl,
    },
    iconCircle: {
      marginBottom: SPACING.md,
      padding: SPACING.xxl,
      borderRadius: RADIUS.round,
      backgroundColor: colours.accentTint,
    },
    actions: { gap: SPACING.sm, marginTop: SPACING.lg },
  });
