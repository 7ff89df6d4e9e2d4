/** Distances, radii and sizes, in density-independent pixels. */

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32, page: 40 };

export const RADIUS = { small: 8, control: 12, card: 16, sheet: 24, round: 999 };

export const SIZE = {
  touchTarget: 44,
  button: 50,
  icon: 20,
  smallIcon: 14,
  iconSquare: 40,
  screenPadding: SPACING.xl,
  cardGap: SPACING.md,
  contentMaxWidth: 640,
  wideContentMaxWidth: 1100,
  sheetMaxWidth: 560,
  dialogMaxWidth: 400,
};

/** Returns the width inside the screen padding of a column that is at most `maxWidth` wide. */
export function getContentWidth(screenWidth, maxWidth) {
  return Math.min(screenWidth, maxWidth) - 2 * SIZE.screenPadding;
}
