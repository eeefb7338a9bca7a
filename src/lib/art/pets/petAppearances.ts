import type { PetType } from '../../island/pets';
import { WHITE } from '../colors';
import {
  addReflection,
  createFill,
  createGroup,
  createStroke,
  type Drawing,
} from '../drawing';
import { traceDots, traceEllipse, tracePetal } from '../paths';

export const FACE_COLOR = '#3F2825';

/** What differs between the pets. The poses are shared. */
export interface PetAppearance {
  coat: string;
  coatShadow: string;
  chest: string;
  paws: string;
  /** Centred between the eyes, and without them. */
  head: Drawing;
  /** The ears fold back by this angle in sleep. */
  earFoldDeg: number;
  /** The left ear, with its base at the origin. */
  ear: Drawing;
  /** Raised, with its base at the origin. */
  tail: Drawing;
  /** As it lies in the sleeping pose, with its base at the origin. */
  curledTail: Drawing;
  /** Centred on the top of the back. */
  backMarkings: Drawing;
}

const BLUSH = addReflection(
  createFill('#F9B4A2', traceEllipse([-20, 10], 4.4, 2.7)),
);
const MOUTH = createStroke(FACE_COLOR, 1.2, 'M-5 14Q-2 17 0 13Q2 17 5 14');

const FOX_COAT = '#F5822F';
const FOX_SHADOW = '#DB6222';
const FOX_CREAM = '#FFF5E3';

const FOX: PetAppearance = {
  coat: FOX_COAT,
  coatShadow: FOX_SHADOW,
  chest: FOX_CREAM,
  paws: '#54332B',
  earFoldDeg: 10,
  ear: [
    createFill(FOX_SHADOW, 'M-10 9C-16-3-16-16-12-26C-2-23 8-15 12-4Z'),
    createFill(
      '#54332B',
      'M-14.5-15C-14.3-19-13.4-23-12-26C-8-24.8-4.5-23-1.3-20.8C-6-20-11-18-14.5-15Z',
    ),
    createFill(FOX_CREAM, 'M-7 3C-10-3-11-9-10-14C-4-13 1-9 4-4Z'),
  ],
  head: [
    createFill(
      FOX_COAT,
      'M0-23C15-23 25-14 28-2L35 5L30 7L33 12C25 21 12 24 0 24C-12 24-25 21-33 12L-30 7L-35 5L-28-2C-25-14-15-23 0-23Z',
    ),
    createFill(
      FOX_CREAM,
      'M0 10C5 10 7 5 15 4C21 3 28 4 35 5L30 7L33 12C25 21 12 24 0 24C-12 24-25 21-33 12L-30 7L-35 5C-28 4-21 3-15 4C-7 5-5 10 0 10Z',
    ),
    addReflection(createFill(FOX_CREAM, traceEllipse([-12, -8.5], 2.8, 1.6))),
    BLUSH,
    MOUTH,
    createFill(FACE_COLOR, 'M-4 9Q0 6.5 4 9Q3 13 0 13.4Q-3 13-4 9Z'),
  ],
  tail: [
    createFill(
      FOX_SHADOW,
      'M-3 2C20 9 42-6 40-31C39-42 33-51 25-57C24-45 9-41 6-28C4-19 6-13-4-9Z',
    ),
    createFill(
      FOX_COAT,
      'M-3-2C16 2 34-9 34-30C34-42 31-51 25-57C24-45 9-41 6-28C4-19 6-13-4-9Z',
    ),
    createFill(
      FOX_CREAM,
      'M25-57C33-51 39-42 40-31L34-35L30-28L25-35L18-31L18-37L11-37.5C17-44 24-48 25-57Z',
    ),
  ],
  curledTail: [
    createFill(
      FOX_SHADOW,
      'M4-10C12 14-22 22-56 13C-46 1-34-3-20-1C-9 0-2-2 4-10Z',
    ),
    createFill(
      FOX_CREAM,
      'M-56 13C-50 6-43 1-35-0.5L-38 5L-31 8L-36 11L-32 16.5C-40 16.3-48 15-56 13Z',
    ),
  ],
  backMarkings: [],
};

const CAT_COAT = '#9AA3BD';
const CAT_STRIPE = '#69728F';
const CAT_TAIL = 'M0-3C22 0 30-14 25-28C22-37 25-45 33-45';
const CAT_CURLED_TAIL = 'M2-4C6 12-16 14-38 11';

const CAT: PetAppearance = {
  coat: CAT_COAT,
  coatShadow: '#7F88A5',
  chest: WHITE,
  paws: WHITE,
  earFoldDeg: 12,
  ear: [
    createFill('#7F88A5', 'M-12 9C-14-2-14-12-11-19C-3-18 6-12 10-5Z'),
    createFill('#F7B9C0', 'M-8 3C-10-3-10-8-8.5-13C-4-12 1-8 3-4Z'),
  ],
  head: [
    createFill(
      CAT_COAT,
      'M0-22C18-22 30-10 30 5C30 18 16 24 0 24C-16 24-30 18-30 5C-30-10-18-22 0-22Z',
    ),
    createStroke(
      CAT_STRIPE,
      2.8,
      'M0-20V-12M-7-19L-6-14M7-19L6-14M-28 0H-24M28 0H24',
    ),
    createFill(
      WHITE,
      'M0-3C4 6 17 9 17 16C17 22 8 24 0 24C-8 24-17 22-17 16C-17 9-4 6 0-3Z',
    ),
    BLUSH,
    addReflection(createStroke('#E9ECF5', 1, 'M-24 12L-37 10M-24 15L-36 18')),
    MOUTH,
    createFill('#EE8595', 'M-3.3 9Q0 7.5 3.3 9Q2 12.6 0 13Q-2 12.6-3.3 9Z'),
  ],
  tail: [
    createStroke('#7F88A5', 9, CAT_TAIL),
    createStroke(CAT_STRIPE, 3, 'M15-9L18-4M23-18L29-18M22-30L27-31'),
    createStroke(WHITE, 9, 'M29-44Q31-45 33-45'),
  ],
  curledTail: [
    createStroke(CAT_STRIPE, 9, CAT_CURLED_TAIL),
    createStroke(WHITE, 9, 'M-33 11.6L-38 11'),
  ],
  backMarkings: [
    createStroke(CAT_STRIPE, 3, 'M-3 2Q-1 6-2 10M5 2Q7 6 6 11M13 4Q15 7 14 11'),
  ],
};

const RABBIT_COAT = '#EBCDA8';
const RABBIT_SHADOW = '#CDA479';
const RABBIT_TAIL = [
  createFill(
    '#F1E7DC',
    traceDots(
      [
        [9, -5],
        [13, -1],
        [6, 1],
      ],
      6.5,
    ),
  ),
  createFill(
    WHITE,
    traceDots(
      [
        [8, -7],
        [13, -5],
        [5, -3],
        [10, -2],
      ],
      5,
    ),
  ),
];

const RABBIT: PetAppearance = {
  coat: '#E2C097',
  coatShadow: RABBIT_SHADOW,
  chest: '#FFFBF3',
  paws: '#FFFBF3',
  earFoldDeg: 52,
  ear: [
    createFill(RABBIT_SHADOW, tracePetal([6, 8], -12, 44, 16)),
    createFill('#F9BFC0', tracePetal([5.5, 4], -12, 34, 8.5)),
  ],
  head: [
    createFill(
      RABBIT_COAT,
      'M0-22C15-22 23-12 25-2C33 12 22 24 0 24C-22 24-33 12-25-2C-23-12-15-22 0-22Z',
    ),
    createFill(
      '#FFFBF3',
      'M0-18C4-14 3 2 7 6C18 12 15 24 0 24C-15 24-18 12-7 6C-3 2-4-14 0-18Z',
    ),
    BLUSH,
    MOUTH,
    createFill('#EE8595', 'M-3.3 9Q0 7.5 3.3 9Q2 12.6 0 13Q-2 12.6-3.3 9Z'),
  ],
  tail: RABBIT_TAIL,
  curledTail: [createGroup({ x: -3, y: 2 }, ...RABBIT_TAIL)],
  backMarkings: [],
};

export const PET_APPEARANCES: Record<PetType, PetAppearance> = {
  fox: FOX,
  cat: CAT,
  rabbit: RABBIT,
};
