/** The measurements and colours that the iOS and Android widgets share. */
import { DEFAULT_BLOT_SETTINGS } from '../src/drawing/createDrawing';
import { THEME_COLOURS } from '../src/theme/colours';

/** In points on iOS and density-independent pixels on Android. */
export const WIDGET_METRICS = {
  padding: 8,
  // iOS applies its own.
  cornerRadius: 22,
  detailsPadding: { left: 14, right: 6, vertical: 6 },
  badgeInset: 6,
  badgePadding: { horizontal: 8, vertical: 2 },
  daySize: 18,
  dayGap: 3,
  dayRingWidth: 1.5,
  dropSize: 34,
  headingLetterSpacing: 1,
  // iOS shrinks a line by up to this factor before it truncates it.
  minTextScale: 0.7,
  fontSizes: { heading: 11, title: 28, undatedTitle: 20, footer: 16, badge: 12, body: 13, day: 10 },
};

const ink = DEFAULT_BLOT_SETTINGS.blotStyle.colour;

export const WIDGET_COLOURS = {
  light: { ...THEME_COLOURS.light, ink },
  dark: { ...THEME_COLOURS.dark, ink },
};
