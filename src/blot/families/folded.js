/** A page folded on wet ink: a pooled blot on one side, printed onto the other. */
import { createCircle, createCurve, sampleProfile } from '../geometry/curves';
import { mirrorRightHalf, offsetEdge } from '../geometry/distanceField';
import { getDirectionAtAngle } from '../geometry/vectors';
import { createSkeleton } from '../stages/createSkeleton';
import { pooled } from './pooled';

// The fold is the line x = 0. Only ink to the right of it is kept.
const HALF_SKELETON = { radius: 330, nodeCount: [3, 5], branchCount: [5, 7] };
const HALF_OFFSET = [105, 185];
/** Angle between the body and the fold. */
const AXIS_DEVIATION_DEG = 55;
/** Ink that ran along the fold. */
const CREASE = {
  length: [180, 420],
  radius: [14, 52],
  swellCount: 4,
  endRadius: 10,
  offsetDeviation: 170,
  stepLength: 30,
};
const BRIDGE_RADIUS = [22, 44];
/** The two halves never print exactly alike. */
const PRINT_NOISE = { wavelength: 34, amplitude: 1.3, bandWidth: 4.5 };

function createFoldedSkeleton(random) {
  const axis = getDirectionAtAngle(
    random.nextSign() * 90 + random.nextDeviation(AXIS_DEVIATION_DEG),
  );
  const offset = random.nextFloat(HALF_OFFSET);
  const half = createSkeleton(random, { ...HALF_SKELETON, axis }).map((curve) =>
    curve.map((circle) => ({ ...circle, x: circle.x + offset })),
  );
  const largestCircle = half
    .flat()
    .reduce((best, next) => (next.radius > best.radius ? next : best));
  const junction = { x: 0, y: largestCircle.y + random.nextDeviation(CREASE.offsetDeviation) };
  const bridge = [largestCircle, junction].map((point) =>
    createCircle(point, random.nextFloat(BRIDGE_RADIUS)),
  );

  const length = random.nextFloat(CREASE.length);
  const innerRadii = Array.from({ length: CREASE.swellCount }, () =>
    random.nextFloat(CREASE.radius),
  );
  const radii = [CREASE.endRadius, ...innerRadii, CREASE.endRadius];
  const crease = createCurve({
    start: { x: 0, y: junction.y / 2 - length / 2 },
    direction: { x: 0, y: 1 },
    length,
    stepLength: CREASE.stepLength,
    getHeadingDeg: () => 0,
    getRadius: (progress) => sampleProfile(radii, progress),
  });
  return [...half, bridge, crease];
}

function mirrorDroplet({ centre, direction, ...size }) {
  return {
    ...size,
    centre: { x: -centre.x, y: centre.y },
    direction: { x: -direction.x, y: direction.y },
  };
}

function addFeatures(context) {
  const { field, sampleNoise } = context;
  const droplets = pooled.addFeatures(context).filter(({ centre }) => centre.x > 0);
  mirrorRightHalf(field);
  const { wavelength, amplitude, bandWidth } = PRINT_NOISE;
  offsetEdge(field, bandWidth, (x, y) => amplitude * sampleNoise(x / wavelength, y / wavelength));
  return droplets.flatMap((droplet) => [droplet, mirrorDroplet(droplet)]);
}

export const folded = {
  name: 'folded',
  minEdgeLength: 5200,
  createSkeleton: createFoldedSkeleton,
  addFeatures,
};
