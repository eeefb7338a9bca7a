import type { Mood, PetType } from '../../island/pets';
import { INK, mixColors, WHITE } from '../colors';
import {
  addReflection,
  createFill,
  createGroup,
  createStroke,
  mapColors,
  setOpacity,
  type Drawing,
  type ShapeGroup,
} from '../drawing';
import { traceEllipse } from '../paths';
import {
  FACE_COLOR,
  PET_APPEARANCES,
  type PetAppearance,
} from './petAppearances';

/** A piece of a pose that rotates around its own origin. A pose faces left and stands on (0, 0). */
export interface PetPart extends ShapeGroup {
  /** The amplitude of the rotation. Parts with opposite signs move in opposition. */
  swingDeg: number;
  /** Open eyes, centred on y = 0 so that a vertical scale blinks them. */
  openEyes?: Drawing;
}

const OPEN_EYES: Drawing = [-12, 12].flatMap(x => [
  createFill(FACE_COLOR, traceEllipse([x, 0], 3.4, 4.2)),
  createFill(WHITE, traceEllipse([x + 1.1, -1.6], 1.3)),
]);
const SLEEPING_EYES = addReflection(
  createStroke(FACE_COLOR, 2, 'M-16 0Q-12 4-8 0'),
);
const SMILING_EYES = addReflection(
  createStroke(FACE_COLOR, 2.2, 'M-16 1Q-12-5-8 1'),
);
const TONGUE = createFill(
  '#EC6A70',
  'M-3 16Q0 14.5 3 16Q3 21 0 21Q-3 21-3 16Z',
);

type Expression = 'asleep' | 'awake' | 'eager' | 'delighted';

function createHead(
  pet: PetAppearance,
  expression: Expression,
): Pick<PetPart, 'drawing' | 'openEyes'> {
  const rotationDeg = expression === 'asleep' ? -pet.earFoldDeg : 0;
  const ear = createGroup({ x: -15, y: -14, rotationDeg }, ...pet.ear);
  const head = [addReflection(ear), ...pet.head];
  switch (expression) {
    case 'asleep':
      return { drawing: [...head, SLEEPING_EYES] };
    case 'awake':
      return { drawing: head, openEyes: OPEN_EYES };
    case 'eager':
      return { drawing: [...head, TONGUE], openEyes: OPEN_EYES };
    case 'delighted':
      return { drawing: [...head, TONGUE, SMILING_EYES] };
  }
}

function createLeg(color: string, pawColor: string): Drawing {
  return [
    createFill(color, 'M-6-2C-6-9 6-9 6-2L4 14H-4Z'),
    createFill(
      pawColor,
      'M-4.4 11Q0 9 4.4 11L4 17Q4 20 0 20H-3Q-6.5 20-6 17.5Q-5.5 16-4 15Z',
    ),
  ];
}

function createSleepingPose(pet: PetAppearance, face: Expression): PetPart[] {
  const body = [
    createFill(pet.coatShadow, 'M-26-2C-34-22-14-40 12-40C44-40 52 0 26 1Z'),
    createFill(
      pet.coat,
      'M4-6C18-14 16-30 4-39.5Q8-40 12-40C38-40 46-14 28-7Q16-3 4-6Z',
    ),
    createGroup({ x: 14, y: -39, rotationDeg: 8 }, ...pet.backMarkings),
    createFill(
      pet.paws,
      traceEllipse([-32, -1], 7, 4),
      traceEllipse([-12, 0], 7, 4),
    ),
  ];
  return [
    { drawing: body, swingDeg: 0 },
    {
      ...createHead(pet, face),
      x: -19,
      y: -21,
      rotationDeg: -9,
      scale: 0.88,
      swingDeg: 1.5,
    },
    { drawing: pet.curledTail, x: 38, y: -12, swingDeg: 1.5 },
  ];
}

function createSittingPose(pet: PetAppearance, face: Expression): PetPart[] {
  const body = [
    addReflection(
      createFill(pet.coatShadow, traceEllipse([-14, -12], 10, 12, -15)),
      createFill(pet.paws, traceEllipse([-18, -2], 7, 3.6)),
    ),
    createFill(
      pet.coat,
      'M-15-3C-19-18-16-36-9-44H9C16-36 19-18 15-3Q0 2-15-3Z',
    ),
    createFill(pet.coatShadow, 'M-3-16H3V-1H-3Z'),
    createFill(
      pet.chest,
      'M-12-38H12C13-28 9-23 7-20L5-22L0-14L-5-22L-7-20C-9-23-13-28-12-38Z',
    ),
    addReflection(
      createFill(pet.paws, 'M-12-8Q-7-10-2-8V-2Q-2 1.5-7 1.5Q-13 1.5-12.5-3Z'),
    ),
  ];
  return [
    { drawing: pet.tail, x: 15, y: -6, scale: 0.88, swingDeg: 7 },
    { drawing: body, x: -4, swingDeg: 0 },
    { ...createHead(pet, face), x: -4, y: -55, rotationDeg: -5, swingDeg: -3 },
  ];
}

/** `strideDeg` holds the leg angles in the order far front, far hind, near front, near hind. */
function createRunningPose(
  pet: PetAppearance,
  face: Expression,
  strideDeg: readonly number[],
  swingDeg: readonly number[],
): PetPart[] {
  const farLeg = createLeg(pet.coatShadow, pet.paws);
  const nearLeg = createLeg(pet.coat, pet.paws);
  const body = [
    createFill(pet.coat, traceEllipse([2, -27], 26, 14.5)),
    createGroup({ x: 8, y: -41 }, ...pet.backMarkings),
    createFill(pet.chest, traceEllipse([-16, -26], 9, 10)),
  ];
  const legs = [
    { drawing: farLeg, x: -8 },
    { drawing: farLeg, x: 14 },
    { drawing: nearLeg, x: -7 },
    { drawing: nearLeg, x: 19 },
  ].map((leg, index) => ({
    ...leg,
    y: -19,
    rotationDeg: strideDeg[index],
    swingDeg: swingDeg[index],
  }));
  return [
    {
      drawing: pet.tail,
      x: 22,
      y: -27,
      rotationDeg: 4,
      scale: 0.8,
      swingDeg: 8,
    },
    ...legs.slice(0, 2),
    { drawing: body, swingDeg: 0 },
    ...legs.slice(2),
    {
      ...createHead(pet, face),
      x: -18,
      y: -52,
      rotationDeg: 3,
      scale: 0.95,
      swingDeg: 2,
    },
  ];
}

/** Returns the parts in paint order. `isDelighted` is the face after a tap. */
export function createPetPose(
  petType: PetType,
  mood: Mood,
  isDelighted = false,
): PetPart[] {
  const pet = PET_APPEARANCES[petType];
  switch (mood) {
    case 'quiet':
      return createSleepingPose(pet, isDelighted ? 'awake' : 'asleep');
    case 'calm':
      return createSittingPose(pet, isDelighted ? 'delighted' : 'awake');
    case 'bright':
      return createRunningPose(
        pet,
        isDelighted ? 'delighted' : 'eager',
        [-18, 18, 22, -22],
        [30, -30, -32, 32],
      );
    case 'bouncy':
      return createRunningPose(
        pet,
        isDelighted ? 'delighted' : 'eager',
        [30, -34, 78, -74],
        [16, -16, 16, -16],
      );
  }
}

/** The lift and tilt of the bouncy pose at the top of its leap. */
export const LEAP = { height: 12, rotationDeg: 12 };

export const PET_SHADOW: Drawing = [
  setOpacity(0.16, createFill(INK, traceEllipse([2, 0], 34, 6.5))),
];

/** Returns one still frame of the pet, with its shadow. */
export function createPetDrawing(petType: PetType, mood: Mood): Drawing {
  const parts = createPetPose(petType, mood).map(part => ({
    ...part,
    drawing: [...part.drawing, ...(part.openEyes ?? [])],
  }));
  const placement =
    mood === 'bouncy'
      ? { x: -5, y: -LEAP.height, rotationDeg: LEAP.rotationDeg, scale: 0.9 }
      : {};
  return [...PET_SHADOW, createGroup(placement, ...parts)];
}

const MUTED_COLOR = '#D9BFA6';
const MAX_MUTED_FRACTION = 0.16;

/** Softens the colours of `drawing` as `brightnessFraction` falls from 1 to 0, never so far that it looks ill. */
export function applyBrightness(
  drawing: Drawing,
  brightnessFraction: number,
): Drawing {
  return mapColors(drawing, color =>
    mixColors(
      color,
      MUTED_COLOR,
      MAX_MUTED_FRACTION * (1 - brightnessFraction),
    ),
  );
}

export const HEART: Drawing = [
  createFill('#FF6F91', 'M0-4C4-11 13-5 8 2L0 9L-8 2C-13-5-4-11 0-4Z'),
];

export const SNOOZE_MARKS: Drawing = [
  createStroke(WHITE, 2.2, 'M12-56H19L12-49H19M25-73H35L25-63H35'),
];
