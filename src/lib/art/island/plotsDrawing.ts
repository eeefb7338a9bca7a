import { PLOT_POINTS } from '../../island/sceneLayout';
import { darkenColor, WHITE } from '../colors';
import { createFill, createStroke, setOpacity, type Drawing } from '../drawing';
import { traceEllipse, type Box, type Point } from '../paths';
import type { IslandPalette } from './islandPalettes';

export const PLOTS_BOX: Box = { x: 20, y: 22, width: 280, height: 210 };

/** Soil on each of `plantedIndexes`, and a marked bed on every other plot. */
export function createPlotsDrawing(
  { grass, soil }: IslandPalette,
  plantedIndexes: readonly number[],
): Drawing {
  const planted = PLOT_POINTS.filter((_, index) =>
    plantedIndexes.includes(index),
  );
  const empty = PLOT_POINTS.filter(
    (_, index) => !plantedIndexes.includes(index),
  );
  const traceBeds = (points: Point[], offsetY: number, inset: number) =>
    points.map(([x, y]) =>
      traceEllipse([x, y + offsetY], 17 - inset, 8.5 - inset),
    );
  return [
    createFill(darkenColor(grass, 0.44), ...traceBeds(empty, 0, 0)),
    createFill(darkenColor(grass, 0.25), ...traceBeds(empty, 0.9, 0.8)),
    setOpacity(
      0.9,
      createStroke(
        WHITE,
        1.8,
        ...empty.map(([x, y]) => `M${x - 4.5} ${y + 0.5}h9M${x} ${y - 2.5}v6`),
      ),
    ),
    createFill(darkenColor(soil, 0.4), ...traceBeds(planted, 0, 0)),
    createFill(soil, ...traceBeds(planted, 0.9, 0.8)),
  ].filter(shape => shape.path !== '');
}
