/** Lays out the blot's main masses as a tree of unequal circles. */
import { movePoint, ORIGIN, rotateDirection } from '../geometry/vectors';

const ROOT_RADIUS = [100, 140];
// Relative to the root's radius. One clear second mass makes the shape read as a figure.
const SECOND_RADIUS_RATIO = [0.52, 0.8];
const OTHER_RADIUS_RATIO = [0.3, 0.58];
/** Distance between joined nodes, relative to the sum of their radii. */
const SPACING_RATIO = [1, 1.5];
const ANGLE_DEVIATION_DEG = 38;

/** For each node after the root: its parent, and its angle to the parent's direction. */
const LAYOUTS = {
  cross: [
    { parentIndex: 0, angleDeg: 0 },
    { parentIndex: 0, angleDeg: 160 },
    { parentIndex: 0, angleDeg: -95 },
    { parentIndex: 1, angleDeg: 80 },
  ],
  arc: [
    { parentIndex: 0, angleDeg: 30 },
    { parentIndex: 0, angleDeg: 155 },
    { parentIndex: 1, angleDeg: 65 },
    { parentIndex: 2, angleDeg: -60 },
  ],
  zigzag: [
    { parentIndex: 0, angleDeg: -15 },
    { parentIndex: 0, angleDeg: 175 },
    { parentIndex: 1, angleDeg: 85 },
    { parentIndex: 2, angleDeg: 85 },
  ],
  fork: [
    { parentIndex: 0, angleDeg: 0 },
    { parentIndex: 0, angleDeg: 130 },
    { parentIndex: 0, angleDeg: -140 },
    { parentIndex: 1, angleDeg: -70 },
  ],
};

/** Returns `[{ x, y, radius, direction, parent }]`, root first, spread along the `axis` direction. */
export function createNodes(random, { nodeCount, axis }) {
  const rootRadius = random.nextFloat(ROOT_RADIUS);
  const nodes = [{ ...ORIGIN, radius: rootRadius, direction: axis, parent: null }];
  const layout = random.nextElement(Object.values(LAYOUTS));
  const handedness = random.nextSign();

  for (const { parentIndex, angleDeg } of layout.slice(0, nodeCount - 1)) {
    const parent = nodes[parentIndex];
    const radius =
      rootRadius * random.nextFloat(nodes.length === 1 ? SECOND_RADIUS_RATIO : OTHER_RADIUS_RATIO);
    const direction = rotateDirection(
      parent.direction,
      handedness * angleDeg + random.nextDeviation(ANGLE_DEVIATION_DEG),
    );
    const spacing = (parent.radius + radius) * random.nextFloat(SPACING_RATIO);
    nodes.push({ ...movePoint(parent, direction, spacing), radius, direction, parent });
  }
  return nodes;
}
