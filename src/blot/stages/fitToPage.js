/** Centres and scales contours so that no rotation about the page centre clips them. */
import { PAGE_CENTRE } from '../../drawing/constants';
import { findEnclosingCircle } from '../geometry/findEnclosingCircle';

/** In page units; rounding cannot take it past the limit of 480. */
const FITTED_RADIUS = 476;
const STEPS_PER_PAGE_UNIT = 16;

const { floor } = Math;

export function fitToPage(contours) {
  const bounds = findEnclosingCircle(contours);
  const stepsPerFieldUnit = (FITTED_RADIUS / bounds.radius) * STEPS_PER_PAGE_UNIT;
  return contours.map((contour) =>
    contour.map(({ x, y }) => ({
      x: PAGE_CENTRE + floor((x - bounds.x) * stepsPerFieldUnit + 0.5) / STEPS_PER_PAGE_UNIT,
      y: PAGE_CENTRE + floor((y - bounds.y) * stepsPerFieldUnit + 0.5) / STEPS_PER_PAGE_UNIT,
    })),
  );
}
