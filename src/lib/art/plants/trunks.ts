import { darkenColor } from '../colors';
import { createFill, createStroke, type Drawing } from '../drawing';
import { BARK_COLOR } from './plantModel';

export const TRUNKS = {
  straight: [createFill(BARK_COLOR, 'M-5 1Q-2-6-2-44H2Q2-6 5 1Z')],
  forked: [
    createFill(
      BARK_COLOR,
      'M-8 1Q-3-6-4-22L-18-42L-14-45L0-30L13-47L17-44L4-22Q3-6 8 1Z',
    ),
    createFill(
      darkenColor(BARK_COLOR),
      'M2 1Q0-10 1-23L15-45L17-44L4-22Q3-6 8 1Z',
    ),
  ],
  massive: [
    createFill(
      BARK_COLOR,
      'M-16 2Q-6-5-8-22L-26-40L-20-44L-4-32L0-48L6-32L22-44L27-39L9-22Q7-5 17 2L5 0L0 3L-5 0Z',
    ),
    createFill(darkenColor(BARK_COLOR, 0.7), 'M0-20Q4-14 0-10Q-4-14 0-20Z'),
  ],
  leaning: [
    createStroke('#62403A', 7, 'M3-2C-9-14 9-24 0-40'),
    createStroke(
      '#62403A',
      3.6,
      'M1-24Q-12-30-25-44M1-32Q14-34 26-44M0-40Q-4-54 2-68',
    ),
  ],
  birch: [
    createStroke('#D5D2CF', 6.5, 'M-4-1Q-8-30-9-62M6-1Q10-24 14-44'),
    createStroke('#FBF9F4', 4.2, 'M-5-1Q-9-30-10-62M5-1Q9-24 13-44'),
    createStroke(
      '#45404A',
      1.5,
      'M-7-7H-4M-6-16H-3.5M-10-25H-7M-8-35H-5.5M6-6H9M5.5-14H8.5M10-23H12.5',
    ),
  ],
} satisfies Record<string, Drawing>;
