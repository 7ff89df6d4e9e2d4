/** The dashed circle and pivot shown on the page during free rotation, in page units. */
import { Circle, DashPathEffect, Group } from '@shopify/react-native-skia';
import { PAGE_CENTRE } from '../../drawing/constants';
import { THEME_COLOURS } from '../../theme';

/** Just outside the radius that holds all of a blot's ink. */
const CIRCLE_RADIUS = 488;
const PIVOT_RADIUS = 10;
const LINE_WIDTH = 4;
const DASH_INTERVALS = [16, 12];

// Skia renders its children in a separate React tree, where `useColours` has no provider.
export function RotationGuide() {
  return (
    <Group color={THEME_COLOURS.light.accent}>
      <Circle cx={PAGE_CENTRE} cy={PAGE_CENTRE} r={PIVOT_RADIUS} />
      <Circle
        cx={PAGE_CENTRE}
        cy={PAGE_CENTRE}
        r={CIRCLE_RADIUS}
        style="stroke"
        strokeWidth={LINE_WIDTH}
      >
        <DashPathEffect intervals={DASH_INTERVALS} />
      </Circle>
    </Group>
  );
}
