/** A jet is a run of ink that leaves the body wide, narrows to a neck and ends in a bead. */
import { createCircle, createCurve, getCurveEnd } from '../geometry/curves';
import { stampCurve } from '../geometry/stampCurve';
import { getDirectionBetween, movePoint } from '../geometry/vectors';
import { limitLength } from './limitLength';

const STEP_LENGTH = 17;
const BASE_FILLET_WIDTH = 12;
/** Depth of the base inside the body, relative to the base radius. */
const BASE_INSET_RATIO = 0.7;
const NECK_NOISE = { wavelength: 55, amplitudeRatio: 0.22 };
/** Relative to the bead's radius. */
const BEAD_LENGTH_RATIO = 2.8;

/**
 * `origin` comes from `selectOrigins`. The base narrows to `neckRadius` over the fraction
 * `flareRatio` of the length. Returns the tip as `{ x, y, direction }`.
 */
export function addJet(
  { field, sampleNoise },
  { origin, length, bendDeg, baseRadius, flareRatio, neckRadius, beadRadius },
) {
  const inset = baseRadius * BASE_INSET_RATIO;
  const curve = createCurve({
    start: movePoint(origin, origin.direction, -inset),
    direction: origin.direction,
    length: inset + limitLength(origin, origin.direction, length),
    stepLength: STEP_LENGTH,
    getHeadingDeg: (progress) => bendDeg * progress,
    getRadius(progress) {
      const flare = Math.max(0, 1 - progress / flareRatio);
      const noise = sampleNoise((progress * length) / NECK_NOISE.wavelength, origin.x);
      return (
        neckRadius * (1 + NECK_NOISE.amplitudeRatio * noise) +
        (baseRadius - neckRadius) * flare * flare * flare
      );
    },
  });
  const neckEnd = getCurveEnd(curve);
  const direction = getDirectionBetween(curve[curve.length - 2], neckEnd);
  const bead = createCircle(
    movePoint(neckEnd, direction, beadRadius * BEAD_LENGTH_RATIO),
    beadRadius,
  );

  stampCurve(field, curve.slice(0, 2), BASE_FILLET_WIDTH);
  stampCurve(field, [...curve.slice(1), bead]);
  return { ...movePoint(bead, direction, beadRadius), direction };
}
