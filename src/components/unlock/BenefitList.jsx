/** The five benefits with their pictures: rows on a phone, tiles on a tablet. */
import { Image, StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACING } from '../../theme';
import { AppText, Card, FadeInView } from '../shared';
import { BENEFITS } from './benefits';

const ROW_PICTURE_SIZE = 80;

/** With a `tileWidth` the benefits wrap as tiles; without one they are rows. */
export function BenefitList({ tileWidth }) {
  const layoutStyles = tileWidth ? tileStyles : rowStyles;
  return (
    <View style={layoutStyles.list}>
      {BENEFITS.map(({ title, description, picture }, index) => (
        <FadeInView key={title} index={index} style={{ width: tileWidth }}>
          <Card accessible style={[styles.card, layoutStyles.card]}>
            <View style={[styles.frame, layoutStyles.frame]}>
              <Image source={picture} style={styles.picture} />
            </View>
            <View style={layoutStyles.text}>
              <AppText variant="subheading">{title}</AppText>
              <AppText variant="small" tone="secondaryText">
                {description}
              </AppText>
            </View>
          </Card>
        </FadeInView>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: SPACING.xs },
  frame: { aspectRatio: 1 },
  picture: { width: '100%', height: '100%', borderRadius: RADIUS.control },
});

const rowStyles = StyleSheet.create({
  list: { gap: SPACING.sm },
  card: { flexDirection: 'row', alignItems: 'center' },
  frame: { width: ROW_PICTURE_SIZE },
  text: { flex: 1, gap: 2, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});

const tileStyles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SIZE.cardGap },
  frame: { width: '100%' },
  text: { gap: SPACING.xs, padding: SPACING.md },
});
