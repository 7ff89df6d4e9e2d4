/** Positions the eyedropper's magnifier inside its view and clear of the finger. */

const FINGER_CLEARANCE_DP = 28;

/** Returns `{ left, top }` in dp: above `touch`, or beside it where the top edge leaves no room. */
export function getMagnifierPosition(touch, { size, viewWidth }) {
  const radius = size / 2;
  const distance = radius + FINGER_CLEARANCE_DP;
  const centreY = Math.max(radius, touch.y - distance);
  // The centre stays on a circle around the touch, so the move to the side is continuous.
  const rise = Math.max(0, touch.y - centreY);
  const sideOffset = Math.sqrt(Math.max(0, distance ** 2 - rise ** 2));
  const centreX = touch.x < viewWidth / 2 ? touch.x + sideOffset : touch.x - sideOffset;
  return {
    left: Math.max(0, Math.min(centreX - radius, viewWidth - size)),
    top: centreY - radius,
  };
}
