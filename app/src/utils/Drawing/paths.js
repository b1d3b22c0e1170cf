/** Returns SVG path data through `points`, each `[x, y]`, rounded at every corner. One point is a dot. */
export function createSmoothPath(points) {
  const curves = points.slice(1, -1).map(([x, y], index) => {
    const [nextX, nextY] = points[index + 2];
    return `Q${x} ${y} ${(x + nextX) / 2} ${(y + nextY) / 2}`;
  });
  return `M${points[0].join(" ")}${curves.join("")}L${points.at(-1).join(" ")}`;
}

const ARROWHEAD_ANGLE = Math.PI / 6;

/** Returns SVG path data for an arrow whose head is at `tip`. */
export function createArrowPath([tailX, tailY], [tipX, tipY], headLength) {
  const angle = Math.atan2(tailY - tipY, tailX - tipX);
  const getBarb = (offset) =>
    `${tipX + headLength * Math.cos(angle + offset)} ${tipY + headLength * Math.sin(angle + offset)}`;
  return `M${tailX} ${tailY}L${tipX} ${tipY}M${getBarb(ARROWHEAD_ANGLE)}L${tipX} ${tipY}L${getBarb(-ARROWHEAD_ANGLE)}`;
}

export function getBounds(points) {
  const xValues = points.map(([x]) => x);
  const yValues = points.map(([, y]) => y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

/** Returns the largest size with the proportions of `content` that fits in `frame`. */
export function fitSize(content, frame) {
  const scale = Math.min(frame.width / content.width, frame.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}
