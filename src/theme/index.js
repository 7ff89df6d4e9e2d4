/** The design tokens. */
export { THEME_COLOURS } from './colours';
export { SHADOWS } from './shadows';
export { RADIUS, SIZE, SPACING, getContentWidth } from './spacing';
export { FONT_ASSETS, TEXT_STYLES } from './typography';
