/** Progress indicators: a bar alone, and a labelled bar or spinner. */
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useColours, useThemedStyles } from '../../context/ColoursContext';
import { RADIUS, SPACING } from '../../theme';
import { AppText } from './AppText';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction, style }) {
  const styles = useThemedStyles(createStyles);
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

/** A centred label under a bar, or under a spinner when `fraction` is undefined. */
export function ProgressView({ label, fraction, tone = 'secondaryText' }) {
  const colours = useColours();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.container}>
      {fraction === undefined ? (
        <ActivityIndicator color={colours.accent} />
      ) : (
        <ProgressBar label={label} fraction={fraction} style={styles.centredBar} />
      )}
      <AppText variant="small" tone={tone} isCentred>
        {label}
      </AppText>
    </View>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
    centredBar: { width: '50%', maxWidth: 240 },
    track: {
      height: SPACING.xs,
      overflow: 'hidden',
      borderRadius: RADIUS.round,
      backgroundColor: colours.track,
    },
    fill: { height: '100%', backgroundColor: colours.accent },
  });
