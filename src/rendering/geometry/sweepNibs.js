/** Finds the cross-sections of the area that a nib covers as it follows a polyline. */
import { clamp, getDistance, interpolate } from '../../drawing/interpolation';

const FULL_TURN = 2 * Math.PI;
/** A soft edge hides an error of this fraction of its width. */
const SOFT_EDGE_TOLERANCE = 0.02;

/** Returns the orientation whose two sides are tangent to the nibs at both ends of a step. */
function getStepOrientation(start, end) {
  const length = getDistance(start, end);
  const growth = length === 0 ? 0 : (end.nib.radius - start.nib.radius) / length;
  return {
    heading: Math.atan2(end.y - start.y, end.x - start.x),
    spread: Math.acos(clamp(-growth, -1, 1)),
  };
}

/** Adds the sections that turn about one stamp: a joint, or a cap at either end of the stroke. */
function addTurn(sections, stamp, start, end, tolerance) {
  const headingDelta = end.heading - start.heading;
  const turn = headingDelta - FULL_TURN * Math.round(headingDelta / FULL_TURN);
  const arcAngle = Math.abs(turn) + Math.abs(end.spread - start.spread);
  const { radius, softness = 0, halfLength = 0 } = stamp.nib;
  const arcTolerance = Math.max(tolerance, softness * SOFT_EDGE_TOLERANCE);
  const maxStepAngle = Math.sqrt((8 * arcTolerance) / (halfLength + radius + softness / 2));
  // A turn of less than one step needs only its middle section.
  const stepCount = Math.floor(arcAngle / Math.min(maxStepAngle, Math.PI / 4));
  const sectionCount = stepCount === 0 ? 1 : stepCount + 2;
  for (let index = 0; index < sectionCount; index++) {
    const fraction = sectionCount === 1 ? 0.5 : index / (sectionCount - 1);
    const heading = start.heading + turn * fraction;
    const spread = interpolate(start.spread, end.spread, fraction);
    sections.push({ stamp, leftAngle: heading - spread, rightAngle: heading + spread });
  }
}

/**
 * `stamps` are `{ x, y, nib }` along the line. Returns `{ stamp, leftAngle, rightAngle }` sections:
 * each spans the stamp's nib between the two edge points whose normals have those angles, in
 * radians. Arcs are within `tolerance` page units.
 */
export function sweepNibs(stamps, { hasStartCap, hasEndCap, tolerance }) {
  const steps = stamps.slice(1).map((stamp, index) => getStepOrientation(stamps[index], stamp));
  const firstStep = steps[0] ?? { heading: 0 };
  const lastStep = steps[steps.length - 1] ?? { heading: 0 };
  // `spread` is each side's angle from the heading: the sides meet behind at π and ahead at 0.
  const orientations = [
    hasStartCap ? { heading: firstStep.heading, spread: Math.PI } : firstStep,
    ...steps,
    hasEndCap ? { heading: lastStep.heading, spread: 0 } : lastStep,
  ];
  const sections = [];
  stamps.forEach((stamp, index) => {
    addTurn(sections, stamp, orientations[index], orientations[index + 1], tolerance);
  });
  return sections;
}
