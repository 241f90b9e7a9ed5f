export interface Point {
  x: number;
  y: number;
}

/** Returns the point at `radius` from the origin, `degrees` clockwise from twelve o'clock. */
export function getPolarPoint(radius: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

function formatPolarPoint(radius: number, degrees: number): string {
  const { x, y } = getPolarPoint(radius, degrees);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

export function createRadialLinePath(
  innerRadius: number,
  outerRadius: number,
  degrees: number,
): string {
  return `M${formatPolarPoint(innerRadius, degrees)}L${formatPolarPoint(outerRadius, degrees)}`;
}

/** Returns a ring sector that runs clockwise from `startDegrees` to `endDegrees`, at most 180° apart. */
export function createSectorPath(
  innerRadius: number,
  outerRadius: number,
  startDegrees: number,
  endDegrees: number,
): string {
  return [
    createRadialLinePath(innerRadius, outerRadius, startDegrees),
    `A${outerRadius} ${outerRadius} 0 0 1 ${formatPolarPoint(outerRadius, endDegrees)}`,
    `L${formatPolarPoint(innerRadius, endDegrees)}`,
    `A${innerRadius} ${innerRadius} 0 0 0 ${formatPolarPoint(innerRadius, startDegrees)}Z`,
  ].join('');
}

/** Returns a four-pointed star centred on (`x`, `y`). */
export function createStarPath(x: number, y: number, radius: number): string {
  const vertices = Array.from({ length: 8 }, (_, index) => {
    const vertex = getPolarPoint(
      index % 2 === 0 ? radius : radius * 0.36,
      index * 45,
    );
    return `${(x + vertex.x).toFixed(2)} ${(y + vertex.y).toFixed(2)}`;
  });
  return `M${vertices.join('L')}Z`;
}
