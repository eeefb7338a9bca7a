import { createPicture, Picture } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import type { Drawing } from '../../lib/art/drawing';
import { drawGroup } from './drawGroup';

/** Records a simple drawing as a Skia picture, again only when `drawing` changes identity. */
export function DrawingPicture({ drawing }: { drawing: Drawing }) {
  const picture = useMemo(
    () => createPicture(canvas => drawGroup(canvas, { drawing })),
    [drawing],
  );
  return <Picture picture={picture} />;
}
