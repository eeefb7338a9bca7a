import type { Box } from '../../../src/lib/art/paths';
import { PLOT_COUNT } from '../../../src/lib/island/plant';
import {
  fitScene,
  INTERACTIVE_HEIGHT,
  PET_BOX,
  PLOT_BOXES,
} from '../../../src/lib/island/sceneLayout';
import { MIN_TOUCH_SIZE } from '../../../src/styles/tokens';

const BUTTON_BOXES = [...PLOT_BOXES, PET_BOX];

function isOverlapping(first: Box, second: Box): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

test('lays out every plot', () => {
  expect(PLOT_BOXES).toHaveLength(PLOT_COUNT);
});

test('overlaps no plot with another plot or with the pet', () => {
  const overlappingBoxes = BUTTON_BOXES.filter(box =>
    BUTTON_BOXES.some(other => other !== box && isOverlapping(box, other)),
  );

  expect(overlappingBoxes).toEqual([]);
});

describe.each([
  [320, INTERACTIVE_HEIGHT],
  [390, 550],
  [820, 900],
])('on a stage of %d by %d', (stageWidth, stageHeight) => {
  const { x, y, scale } = fitScene(stageWidth, stageHeight);

  test('each button is large enough for a thumb', () => {
    const sideLengths = BUTTON_BOXES.flatMap(box => [
      box.width * scale,
      box.height * scale,
    ]);

    expect(Math.min(...sideLengths)).toBeGreaterThanOrEqual(MIN_TOUCH_SIZE);
  });

  test('each button lies inside the stage', () => {
    const margins = BUTTON_BOXES.flatMap(box => [
      x + box.x * scale,
      y + box.y * scale,
      stageWidth - x - (box.x + box.width) * scale,
      stageHeight - y - (box.y + box.height) * scale,
    ]);

    expect(Math.min(...margins)).toBeGreaterThanOrEqual(0);
  });
});
