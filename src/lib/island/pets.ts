export const PET_TYPES = ['fox', 'cat', 'rabbit'] as const;

export type PetType = (typeof PET_TYPES)[number];

/** The only pet that needs no subscription. */
export const DEFAULT_PET_TYPE: PetType = 'fox';

export const MOODS = ['quiet', 'calm', 'bright', 'bouncy'] as const;

export type Mood = (typeof MOODS)[number];
