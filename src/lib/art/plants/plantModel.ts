import { isYoungStage, type Stage } from '../../island/plant';
import type { Drawing } from '../drawing';
import type { Box } from '../paths';

/** Every plant is rooted at (0, 0) and stays within this box. */
export const PLANT_BOX: Box = { x: -52, y: -96, width: 104, height: 104 };

/** How a species is drawn. */
export interface PlantModel {
  /** Sets the plant's size on the island relative to the others. */
  sizeClass: 'small' | 'medium' | 'large';
  /** 'miniature' is the grown plant at a smaller scale. */
  sproutForm: 'leaves' | 'blades' | 'sapling' | 'miniature';
  leafColor: string;
  /** Colours the seed's marker and the backdrop of the portrait. */
  accentColor: string;
  createDrawing(isBlooming: boolean): Drawing;
}

export const LEAF_COLORS = {
  fresh: '#4FA552',
  deep: '#2F8654',
  lime: '#69A636',
  sage: '#5E9A80',
};

export const BARK_COLOR = '#85563C';
export const POLLEN_COLOR = '#FFC531';
export const IVORY_COLOR = '#FFFDF6';

const SCENE_SCALES = { small: 0.52, medium: 0.58, large: 0.68 };
const YOUNG_SCENE_SCALE = 0.62;

/** Returns the scale from the plant's drawing to the island's scene units. */
export function getSceneScale(model: PlantModel, stage: Stage): number {
  return isYoungStage(stage)
    ? YOUNG_SCENE_SCALE
    : SCENE_SCALES[model.sizeClass];
}
