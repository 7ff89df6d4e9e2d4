/** Describes the blot's body as curves: masses, the connectors between them, and branches. */
import { createCircle } from '../geometry/curves';
import { findEnclosingCircle } from '../geometry/findEnclosingCircle';
import {
  ANY_ANGLE_DEG,
  getDirectionAtAngle,
  getDistance,
  movePoint,
  rotateDirection,
} from '../geometry/vectors';
import { createBranches } from './createBranches';
import { createNodes } from './createNodes';

// Every ratio is relative to the radius of the node.
const MASS = {
  axisDeviationDeg: 110,
  wideEndOffsetRatio: [0.15, 0.45],
  wideEndRadiusRatio: 0.86,
  narrowEndOffsetRatio: [0.35, 1.05],
  narrowEndRadiusRatio: [0.3, 0.7],
};
const LOBE = { count: [1, 2], offsetRatio: [0.7, 1.1], radiusRatio: [0.26, 0.52] };
const CONNECTOR = {
  endRadiusRatio: 0.5,
  waistRadiusRatio: [0.2, 0.52],
  waistPosition: 0.62,
  waistDeviation: 55,
};

/** Edge noise would break a thinner curve into specks. */
const MIN_CURVE_RADIUS = 10;

function createMass(random, node) {
  const axis = rotateDirection(node.direction, random.nextDeviation(MASS.axisDeviationDeg));
  const wideEnd = movePoint(node, axis, -node.radius * random.nextFloat(MASS.wideEndOffsetRatio));
  const narrowEnd = movePoint(
    node,
    axis,
    node.radius * random.nextFloat(MASS.narrowEndOffsetRatio),
  );
  return [
    createCircle(wideEnd, node.radius * MASS.wideEndRadiusRatio),
    createCircle(narrowEnd, node.radius * random.nextFloat(MASS.narrowEndRadiusRatio)),
  ];
}

function createLobes(random, node) {
  return Array.from({ length: random.nextInteger(LOBE.count) }, () => {
    const direction = getDirectionAtAngle(random.nextFloat(ANY_ANGLE_DEG));
    const centre = movePoint(node, direction, node.radius * random.nextFloat(LOBE.offsetRatio));
    const radius = node.radius * random.nextFloat(LOBE.radiusRatio);
    return [createCircle(node, radius / 2), createCircle(centre, radius)];
  });
}

function createConnector(random, node) {
  const { parent, direction } = node;
  const waist = movePoint(
    movePoint(parent, direction, getDistance(parent, node) * CONNECTOR.waistPosition),
    rotateDirection(direction, 90),
    random.nextDeviation(CONNECTOR.waistDeviation),
  );
  return [
    createCircle(parent, parent.radius * CONNECTOR.endRadiusRatio),
    createCircle(waist, node.radius * random.nextFloat(CONNECTOR.waistRadiusRatio)),
    createCircle(node, node.radius * CONNECTOR.endRadiusRatio),
  ];
}

function fitCurves(curves, targetRadius) {
  const circles = curves.flat();
  const centre = findEnclosingCircle(curves);
  const reach = Math.max(...circles.map((circle) => getDistance(centre, circle) + circle.radius));
  const scale = targetRadius / reach;
  return curves.map((curve) =>
    curve.map(({ x, y, radius }) => ({
      x: (x - centre.x) * scale,
      y: (y - centre.y) * scale,
      radius: Math.max(MIN_CURVE_RADIUS, radius * scale),
    })),
  );
}

/** Returns curves that reach `radius` from the origin. `nodeCount` and `branchCount` are ranges. */
export function createSkeleton(random, { axis, radius, nodeCount, branchCount }) {
  const nodes = createNodes(random, { nodeCount: random.nextInteger(nodeCount), axis });
  const curves = [
    ...nodes.map((node) => createMass(random, node)),
    ...nodes.flatMap((node) => createLobes(random, node)),
    ...nodes.slice(1).map((node) => createConnector(random, node)),
    ...createBranches(random, nodes, random.nextInteger(branchCount)),
  ];
  return fitCurves(curves, radius);
}
