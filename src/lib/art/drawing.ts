/** One SVG path in one colour. It is stroked with round ends when `strokeWidth` is set, else filled. */
export interface Shape {
  path: string;
  color: string;
  strokeWidth?: number;
  opacity?: number;
}

/** Applied in the order scale, rotation (clockwise), translation. */
export interface Placement {
  x?: number;
  y?: number;
  rotationDeg?: number;
  scale?: number;
  isMirrored?: boolean;
}

export interface ShapeGroup extends Placement {
  drawing: Drawing;
}

/** Plain data, in paint order, that both Skia and react-native-svg render. */
export type Drawing = readonly (Shape | ShapeGroup)[];

export function createFill(color: string, ...paths: string[]): Shape {
  return { color, path: paths.join('') };
}

export function createStroke(
  color: string,
  strokeWidth: number,
  ...paths: string[]
): Shape {
  return { color, strokeWidth, path: paths.join('') };
}

export function setOpacity(opacity: number, shape: Shape): Shape {
  return { ...shape, opacity };
}

export function createGroup(
  placement: Placement,
  ...drawing: Drawing
): ShapeGroup {
  return { ...placement, drawing };
}

/** Returns `drawing` together with its reflection across x = 0. */
export function addReflection(...drawing: Drawing): ShapeGroup {
  return { drawing: [...drawing, { drawing, isMirrored: true }] };
}

export function mapColors(
  drawing: Drawing,
  mapColor: (color: string) => string,
): Drawing {
  return drawing.map(item =>
    'drawing' in item
      ? { ...item, drawing: mapColors(item.drawing, mapColor) }
      : { ...item, color: mapColor(item.color) },
  );
}
