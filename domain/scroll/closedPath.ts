import type { ScrollPath } from '../layer';

export type ClosedShape = Exclude<ScrollPath, 'left' | 'right' | 'up' | 'down'>;

interface Point {
  x: number;
  y: number;
}

export interface Pose extends Point {
  /** The direction of the path in radians, clockwise from the positive x axis. The y axis points down. */
  angle: number;
}

/** A convex loop around (0, 0). It starts at the bottom centre and runs clockwise; the last sample repeats the first. */
export interface ClosedPath {
  samples: (Pose & { distance: number })[];
  length: number;
}

const START_ANGLE = Math.PI;
const END_ANGLE = 3 * Math.PI;
const CORNER_STEP_COUNT = 16;
const ELLIPSE_STEP_COUNT = 96;

// prettier-ignore
const UNIT_POLYGONS: Record<Exclude<ClosedShape, 'ellipse'>, [number, number][]> = {
  rectangle: [[0, 1], [-1, 1], [-1, -1], [1, -1], [1, 1], [0, 1]],
  triangle: [[0, 1], [-1, 1], [0, -1], [1, 1], [0, 1]],
  diamond: [[0, 1], [-1, 0], [0, -1], [1, 0], [0, 1]],
};

function listSteps(start: number, end: number, stepCount: number): number[] {
  return Array.from({ length: stepCount + 1 }, (_, index) => start + ((end - start) * index) / stepCount);
}

/** At each vertex the position holds while the angle turns from one edge's direction to the next. */
function listPolygonPoses(vertices: Point[]): Pose[] {
  let angle = START_ANGLE;
  return vertices.flatMap((vertex, index) => {
    const next = vertices[index + 1];
    const incomingAngle = angle;
    angle = next ? Math.atan2(next.y - vertex.y, next.x - vertex.x) + 2 * Math.PI : END_ANGLE;
    // atan2 gives a leftward first edge the same angle as a leftward last edge.
    if (index === 0 && angle === END_ANGLE) angle = START_ANGLE;
    return listSteps(incomingAngle, angle, CORNER_STEP_COUNT).map((stepAngle) => ({ ...vertex, angle: stepAngle }));
  });
}

/** Samples evenly by angle and evenly by parameter, so both the tight ends and the long sides of a flat ellipse are smooth. */
function listEllipsePoses(radiusX: number, radiusY: number): Pose[] {
  const parameterAngles = listSteps(-Math.PI, Math.PI, ELLIPSE_STEP_COUNT).map(
    (parameter) => Math.atan2(radiusY * Math.sin(parameter), radiusX * Math.cos(parameter)) + 2 * Math.PI,
  );
  return [...listSteps(START_ANGLE, END_ANGLE, ELLIPSE_STEP_COUNT), ...parameterAngles]
    .sort((first, second) => first - second)
    .map((angle) => {
      const scaledX = radiusX * Math.sin(angle);
      const scaledY = -radiusY * Math.cos(angle);
      const norm = Math.hypot(scaledX, scaledY);
      return { x: (radiusX * scaledX) / norm, y: (radiusY * scaledY) / norm, angle };
    });
}

/** Moves `pose` away from the path's interior. */
export function offsetOutward({ x, y, angle }: Pose, offset: number): Pose {
  'worklet';
  return { x: x + offset * Math.sin(angle), y: y - offset * Math.cos(angle), angle };
}

interface ClosedPathSize {
  /** Half the width and height of the sharp shape. The path lies `cornerRadius` outside it. */
  halfWidth: number;
  halfHeight: number;
  cornerRadius: number;
}

/** Returns `shape` expanded by `cornerRadius`, so that no part of it curves more tightly than that radius. */
export function createClosedPath(
  shape: ClosedShape,
  { halfWidth, halfHeight, cornerRadius }: ClosedPathSize,
): ClosedPath {
  const sharpPoses =
    shape === 'ellipse'
      ? listEllipsePoses(halfWidth, halfHeight)
      : listPolygonPoses(UNIT_POLYGONS[shape].map(([x, y]) => ({ x: x * halfWidth, y: y * halfHeight })));
  const poses = sharpPoses.map((pose) => offsetOutward(pose, cornerRadius));

  let length = 0;
  const samples = poses.map((pose, index) => {
    const previous = poses[index - 1] ?? pose;
    length += Math.hypot(pose.x - previous.x, pose.y - previous.y);
    return { ...pose, distance: length };
  });
  return { samples, length };
}

/** Returns the pose at the arc length `distance`, which is in [0, `path.length`]. */
export function getPathPose({ samples }: ClosedPath, distance: number): Pose {
  'worklet';
  let low = 0;
  let high = samples.length - 1;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if ((samples[middle]?.distance ?? Infinity) <= distance) low = middle;
    else high = middle;
  }
  const start = samples[low];
  const end = samples[high];
  if (!start || !end) throw new RangeError(`path has ${samples.length} samples`);
  const ratio = (distance - start.distance) / (end.distance - start.distance || 1);
  return {
    x: start.x + (end.x - start.x) * ratio,
    y: start.y + (end.y - start.y) * ratio,
    angle: start.angle + (end.angle - start.angle) * ratio,
  };
}
