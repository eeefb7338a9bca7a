import {
  FilterMode,
  Image,
  MipmapMode,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { multiplyColors } from '../../lib/art/colors';
import { mapColors, type Drawing } from '../../lib/art/drawing';
import type { Box } from '../../lib/art/paths';
import { drawGroup } from './drawGroup';

const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.None };

function rasterizeDrawing(
  drawing: Drawing,
  bounds: Box,
  pixelsPerUnit: number,
): SkImage {
  const width = Math.ceil(bounds.width * pixelsPerUnit);
  const height = Math.ceil(bounds.height * pixelsPerUnit);
  const surface = Skia.Surface.Make(width, height);
  if (surface === null) {
    throw new Error(`Cannot allocate a surface of ${width} x ${height} pixels`);
  }
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  drawGroup(canvas, {
    drawing,
    x: -bounds.x * pixelsPerUnit,
    y: -bounds.y * pixelsPerUnit,
    scale: pixelsPerUnit,
  });
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}

interface Props {
  drawing: Drawing;
  /** The part of the drawing to keep. */
  bounds: Box;
  pixelsPerUnit: number;
  /** Multiplies every colour. */
  lightColor: string;
}

/** Rasterises a detailed drawing once, so that a frame costs one textured quad instead of its paths. */
export function DrawingImage({
  drawing,
  bounds,
  pixelsPerUnit,
  lightColor,
}: Props) {
  const image = useMemo(
    () =>
      rasterizeDrawing(
        mapColors(drawing, color => multiplyColors(color, lightColor)),
        bounds,
        pixelsPerUnit,
      ),
    [drawing, bounds, pixelsPerUnit, lightColor],
  );
  return <Image image={image} {...bounds} fit="fill" sampling={SAMPLING} />;
}
