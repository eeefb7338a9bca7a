import {
  createPicture,
  PaintStyle,
  Picture,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
} from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { multiplyColors, WHITE } from '../../lib/art/colors';
import {
  mapColors,
  type Drawing,
  type Shape,
  type ShapeGroup,
} from '../../lib/art/drawing';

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

function drawGroup(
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

interface Props {
  /** Recorded again whenever its identity changes, so callers memoise it. */
  drawing: Drawing;
  lightColor?: string;
}

/** Records `drawing` once as a Skia picture, which each frame only replays. */
export function DrawingPicture({ drawing, lightColor = WHITE }: Props) {
  const picture = useMemo(() => {
    const litDrawing = mapColors(drawing, color =>
      multiplyColors(color, lightColor),
    );
    return createPicture(canvas => drawGroup(canvas, { drawing: litDrawing }));
  }, [drawing, lightColor]);
  return <Picture picture={picture} />;
}
