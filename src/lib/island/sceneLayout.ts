/** Where things are on the island, in scene units. At a scale of 1, a unit is a point. */
import type { Box, Point } from '../art/paths';
import { getSceneScale, PLANT_BOX } from '../art/plants/plantModel';
import { getGrowth } from './growth';
import { isYoungStage, type Plant } from './plant';
import { getSpecies } from './species';

const SCENE_WIDTH = 320;
/** The band from y = 0 that holds the plots and the pet. Nothing may cover it. */
export const INTERACTIVE_HEIGHT = 320;
/** Everything drawn, from the treetops to the tip of the rock. */
export const SCENE_BOX: Box = { x: 0, y: -32, width: SCENE_WIDTH, height: 440 };

/** The sky kept around the island where the stage has room for it. */
const SKY_MARGIN = 18;
const MAX_SCALE = 1.7;
const PLOT_WIDTH = 48;
const PLOT_HEIGHT = 44;
/** A plot's button reaches further up than down, because the plant stands above its root. */
const PLOT_HEIGHT_ABOVE_ROOT = 32;

const PLOT_ROWS = [
  { y: 34, plotCount: 4 },
  { y: 78, plotCount: 5 },
  { y: 132, plotCount: 6 },
  { y: 176, plotCount: 5 },
  { y: 220, plotCount: 4 },
];

/** The root of each plot's plant, by plot index: back to front, then left to right. */
export const PLOT_POINTS: readonly Point[] = PLOT_ROWS.flatMap(
  ({ y, plotCount }) =>
    Array.from(
      { length: plotCount },
      (_, columnIndex): Point => [
        SCENE_WIDTH / 2 + (columnIndex - (plotCount - 1) / 2) * PLOT_WIDTH,
        y,
      ],
    ),
);

export const PLOT_BOXES: readonly Box[] = PLOT_POINTS.map(([x, y]) => ({
  x: x - PLOT_WIDTH / 2,
  y: y - PLOT_HEIGHT_ABOVE_ROOT,
  width: PLOT_WIDTH,
  height: PLOT_HEIGHT,
}));

/** Rows are staggered by half a plot, so a crown this wide takes the taps nearest to its own stem. */
const CROWN_WIDTH = PLOT_WIDTH / 2;

/** Returns the part of `plant` that stands above its plot's box, or null for a seed or a sprout. */
export function getCrownBox(plant: Plant, nowMs: number): Box | null {
  const { visibleStage } = getGrowth(plant, nowMs);
  if (isYoungStage(visibleStage)) {
    return null;
  }
  const { model } = getSpecies(plant.speciesId);
  const plantHeight = -PLANT_BOX.y * getSceneScale(model, visibleStage);
  const [x, y] = PLOT_POINTS[plant.plotIndex];
  return {
    x: x - CROWN_WIDTH / 2,
    y: y - plantHeight,
    width: CROWN_WIDTH,
    height: plantHeight - PLOT_HEIGHT_ABOVE_ROOT,
  };
}

/** The pet keeps to a ledge below the plots, so that it never covers one. */
export const PET_POINT: Point = [150, 308];
export const PET_SCALE = 0.64;
export const PET_BOX: Box = { x: 96, y: 240, width: 112, height: 80 };

export interface SceneFit {
  /** The scene's origin, relative to the stage. */
  x: number;
  y: number;
  scale: number;
}

/** Fits the scene into a stage. The scale is at least 1, which keeps each plot 44 points high. */
export function fitScene(stageWidth: number, stageHeight: number): SceneFit {
  const scale = Math.max(
    1,
    Math.min(
      stageWidth / (SCENE_WIDTH + 2 * SKY_MARGIN),
      stageHeight / (SCENE_BOX.height + SKY_MARGIN),
      MAX_SCALE,
    ),
  );
  const spareHeight = stageHeight - SCENE_BOX.height * scale;
  const centeredY = -SCENE_BOX.y * scale + Math.max(0, spareHeight) * 0.8;
  return {
    x: (stageWidth - SCENE_WIDTH * scale) / 2,
    y: Math.min(centeredY, stageHeight - INTERACTIVE_HEIGHT * scale),
    scale,
  };
}
