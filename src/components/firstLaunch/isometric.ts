/** A position on the diorama's ground, from 0 to 100, with an optional height. */
export type TownPoint = readonly [x: number, y: number, z?: number];

/** Returns the scene position. x runs to the lower right, and y to the lower left. */
export function projectTownPoint([x, y, z = 0]: TownPoint) {
  return { x: 160 + 1.44 * (x - y), y: 116 + 0.84 * (x + y) - 1.7 * z };
}

/** Returns the `points` attribute of an SVG polygon or polyline. */
export function toSvgPoints(points: TownPoint[]): string {
  return points
    .map(projectTownPoint)
    .map(({ x, y }) => `${x},${y}`)
    .join(' ');
}
