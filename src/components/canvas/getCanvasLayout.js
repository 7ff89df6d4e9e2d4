/** Divides the safe area between the top bar, the page and the toolbar. All lengths are in dp. */
import { clamp } from '../../drawing/interpolation';
import { SIZE, SPACING } from '../../theme';

export const TOP_BAR_HEIGHT = 52;

const MIN_TABLET_WIDTH = 700;
/** Three swatches. */
const NARROW_RAIL_WIDTH = 148;
/** The top bar's buttons and a number. */
const MIN_WIDE_RAIL_WIDTH = 320;
const MAX_WIDE_RAIL_WIDTH = 400;
/** A shorter sheet would show little more than its title. */
const MIN_SHEET_HEIGHT = 260;
const FINGER_SWITCH_HEIGHT = 48;
/** Six swatches and a button. */
const MIN_TOOLBAR_CONTENT_WIDTH = 7 * SIZE.touchTarget;

// In descending order of `minHeight`. Each shows every tool and twelve colours without scrolling.
const TOOLBAR_LAYOUTS = [
  { minHeight: 660, toolColumnCount: 2, toolHeight: 72, hasSliderRow: false },
  { minHeight: 570, toolColumnCount: 2, toolHeight: 60, hasSliderRow: false },
  { minHeight: 330, toolColumnCount: 4, toolHeight: 42, hasSliderRow: true },
  { minHeight: 300, toolColumnCount: 4, toolHeight: 34, hasSliderRow: true },
  // The seven brushes fill one row, and the eraser shares the next with the sliders.
  { minHeight: 244, toolColumnCount: 7, toolHeight: 30, isCompact: true },
];
const SHORTEST_TOOLBAR = TOOLBAR_LAYOUTS[TOOLBAR_LAYOUTS.length - 1];
const NARROW_RAIL_TOOLBAR = {
  toolColumnCount: 1,
  toolHeight: 38,
  hasSliderRow: false,
  isNarrow: true,
  padding: SPACING.sm,
};

function getToolbarLayout(width, height) {
  const layout = TOOLBAR_LAYOUTS.find(({ minHeight }) => height >= minHeight) ?? SHORTEST_TOOLBAR;
  // The free width is shared by both sides and the gap after the swatches.
  const padding = clamp((width - MIN_TOOLBAR_CONTENT_WIDTH) / 3, 0, SPACING.sm);
  return { ...layout, padding };
}

// The top bar joins the rail, which leaves the whole height to the page.
function getLandscapeLayout(width, height, switchHeight) {
  const railWidth = clamp(width - height, MIN_WIDE_RAIL_WIDTH, MAX_WIDE_RAIL_WIDTH);
  return {
    viewSize: { width: width - railWidth, height },
    toolbar: getToolbarLayout(railWidth, height - TOP_BAR_HEIGHT - switchHeight),
    hasRail: true,
    hasWideRail: true,
    sheet: { height: height - TOP_BAR_HEIGHT, margins: [width - railWidth, 0] },
  };
}

function getPortraitLayout(width, height, switchHeight) {
  const bodyHeight = height - TOP_BAR_HEIGHT;
  const hasRail = width >= MIN_TABLET_WIDTH;
  const viewSize = hasRail
    ? { width: width - NARROW_RAIL_WIDTH, height: bodyHeight }
    : { width, height: Math.min(width, bodyHeight - SHORTEST_TOOLBAR.minHeight - switchHeight) };
  const heightBelowPage = bodyHeight - Math.min(viewSize.width, viewSize.height);
  return {
    viewSize,
    toolbar: hasRail
      ? NARROW_RAIL_TOOLBAR
      : getToolbarLayout(width, heightBelowPage - switchHeight),
    hasRail,
    hasWideRail: false,
    sheet: {
      height: Math.max(heightBelowPage, MIN_SHEET_HEIGHT),
      margins: [0, width - viewSize.width],
    },
  };
}

/**
 * The page is the largest square in `viewSize`, and fills it when zoomed. `sheet.margins` are the
 * left and right margins with the rail on the right.
 */
export function getCanvasLayout({ width, height, isWide, hasFingerSwitch }) {
  const switchHeight = hasFingerSwitch ? FINGER_SWITCH_HEIGHT : 0;
  return isWide
    ? getLandscapeLayout(width, height, switchHeight)
    : getPortraitLayout(width, height, switchHeight);
}
