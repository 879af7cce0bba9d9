import type { Pose } from './clip';
import { buildStrokes, type Stroke } from './silhouetteStrokes';
import { addScaledVector, computeBoundingBox, createVector, type Vector } from './vector';

/** An SVG path to stroke with round caps and joins, and no fill. */
interface SilhouettePath {
  d: string;
  strokeWidth: number;
  tone: Stroke['tone'];
}

const VIEW_BOX_SIZE = 100;
const CONTENT_SIZE = 92;
/** Stops a compact pose, such as a crouch, from being drawn much larger than the others. */
const MIN_EXTENT_CM = 140;
const FLOOR_STROKE_WIDTH = 2;
const DIAGONAL = createVector(1, 1, 0);

function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

function getStrokeCorners({ points, widthCm }: Stroke): Vector[] {
  return points.flatMap((point) => [
    addScaledVector(point, DIAGONAL, -widthCm / 2),
    addScaledVector(point, DIAGONAL, widthCm / 2),
  ]);
}

function createFloorPath(figureHeight: number): SilhouettePath {
  const x = (VIEW_BOX_SIZE - CONTENT_SIZE) / 2;
  const y = roundCoordinate((VIEW_BOX_SIZE + figureHeight + FLOOR_STROKE_WIDTH) / 2);
  return { d: `M${x} ${y}L${x + CONTENT_SIZE} ${y}`, strokeWidth: FLOOR_STROKE_WIDTH, tone: 'far' };
}

/** A pictogram of `pose` that fits a 100 x 100 viewBox, as paths ordered from back to front. */
export function projectSilhouette(pose: Pose): SilhouettePath[] {
  const { strokes, showsFloor } = buildStrokes(pose);
  const { center, size } = computeBoundingBox(strokes.flatMap(getStrokeCorners));
  const scale = CONTENT_SIZE / Math.max(size.x, size.y, MIN_EXTENT_CM);

  function formatPoint(point: Vector): string {
    const x = roundCoordinate(VIEW_BOX_SIZE / 2 + (point.x - center.x) * scale);
    const y = roundCoordinate(VIEW_BOX_SIZE / 2 - (point.y - center.y) * scale);
    return `${x} ${y}`;
  }

  const paths = strokes.map(({ points, widthCm, tone }) => ({
    d: `M${points.map(formatPoint).join('L')}`,
    strokeWidth: roundCoordinate(widthCm * scale),
    tone,
  }));
  return showsFloor ? [createFloorPath(size.y * scale), ...paths] : paths;
}
