import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
} from '@shopify/react-native-skia';
import type { Shape, ShapeGroup } from '../../lib/art/drawing';

function drawShape(
  canvas: SkCanvas,
  { path, color, strokeWidth, opacity = 1 }: Shape,
): void {
  const skiaPath = Skia.Path.MakeFromSVGString(path);
  if (skiaPath === null) {
    throw new Error(`path is not valid SVG path data: ${path}`);
  }
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  paint.setAlphaf(opacity);
  if (strokeWidth) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
  }
  canvas.drawPath(skiaPath, paint);
  paint.dispose();
  skiaPath.dispose();
}

export function drawGroup(
  canvas: SkCanvas,
  { drawing, x = 0, y = 0, rotationDeg = 0, scale = 1, isMirrored }: ShapeGroup,
): void {
  canvas.save();
  canvas.translate(x, y);
  canvas.rotate(rotationDeg, 0, 0);
  canvas.scale(isMirrored ? -scale : scale, scale);
  for (const item of drawing) {
    if ('drawing' in item) {
      drawGroup(canvas, item);
    } else {
      drawShape(canvas, item);
    }
  }
  canvas.restore();
}
