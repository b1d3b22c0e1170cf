import { getBounds } from "../../../utils/Drawing/paths";

/** A circle is the ellipse around the stroke, so both a diagonal drag and a drawn loop make one. */
function reducePoints(type, points) {
  if (type === "freehand") return points;
  if (type === "text") return [points.at(-1)];
  if (type === "arrow") return [points[0], points.at(-1)];
  const { x, y, width, height } = getBounds(points);
  return [
    [x, y],
    [x + width, y + height],
  ];
}

/** Converts a stroke on a view of `viewSize` into a shape in the pixels of the image. */
export function createShape({ type, colour, points, viewSize, imageSize }) {
  const scale = imageSize.width / viewSize.width;
  const toPixel = (value, limit) => Math.round(Math.min(Math.max(value * scale, 0), limit));
  return {
    type,
    colour,
    points: reducePoints(
      type,
      points.map(([x, y]) => [toPixel(x, imageSize.width), toPixel(y, imageSize.height)]),
    ),
  };
}
