/** The empty or error state of a screen: an icon, a title, a hint, and actions as children. */
import { StyleSheet, View } from 'react-native';
import { useColours, useThemedStyles } from '../../context/ColoursContext';
import { RADIUS, SIZE, SPACING } from '../../theme';
import { AppText } from './AppText';

const ICON_SIZE = 36;

/** `picture` is an element that takes the place of `icon`. */
export function MessageView({ icon: Icon, picture, title, message, children }) {
  const colours = useColours();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.container}>
      {picture ?? (
        <View style={styles.iconCircle}>
          <Icon size={ICON_SIZE} strokeWidth={1.5} color={colours.accentText} />
        </View>
      )}
      <AppText variant="subheading" isCentred style={styles.title}>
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
      padding: SPACING.xxl,
      borderRadius: RADIUS.round,
      backgroundColor: colours.accentTint,
    },
    title: { marginTop: SPACING.md },
    actions: { gap: SPACING.sm, marginTop: SPACING.lg },
  });
