/** An inline message with an icon, and optional actions as children. */
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useColours, useThemedStyles } from '../../context/ColoursContext';
import { RADIUS, SIZE, SPACING } from '../../theme';
import { AppText } from './AppText';

const TONE_ICONS = {
  info: { Icon: Info, colourName: 'accentText' },
  success: { Icon: CircleCheck, colourName: 'success' },
  error: { Icon: CircleAlert, colourName: 'error' },
};

/** `tone` is 'info', 'success' or 'error'. */
export function Notice({ message, tone = 'info', style, children }) {
  const colours = useColours();
  const styles = useThemedStyles(createStyles);
  const { Icon, colourName } = TONE_ICONS[tone];

  // iOS has no live regions.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={[styles.notice, style]}>
      <Icon size={SIZE.icon} color={colours[colourName]} />
      <AppText role="alert" variant="small" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    notice: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      padding: SPACING.md,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      borderColor: colours.strongBorder,
      backgroundColor: colours.raisedSurface,
    },
    message: { flex: 1 },
  });
