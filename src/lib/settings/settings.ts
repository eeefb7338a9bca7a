import { z } from 'zod';
import { DEFAULT_PET_TYPE, PET_TYPES } from '../island/pets';
import { GOALS } from '../sun/goal';

export const THEME_IDS = ['meadow', 'blossom', 'autumn', 'aurora'] as const;
export type ThemeId = (typeof THEME_IDS)[number];

/** The only theme that needs no subscription. */
export const DEFAULT_THEME_ID: ThemeId = 'meadow';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

const citySchema = z.object({
  name: z.string(),
  position: z.tuple([z.number(), z.number()]).readonly(),
});

/** A missing or invalid field takes its default and leaves the others intact. */
export const settingsSchema = z.object({
  defaultGoal: z.enum(GOALS).catch('sun'),
  units: z.enum(UNIT_SYSTEMS).catch('metric'),
  themeId: z.enum(THEME_IDS).catch(DEFAULT_THEME_ID),
  petType: z.enum(PET_TYPES).catch(DEFAULT_PET_TYPE),
  notifyQuiet: z.boolean().catch(false),
  installId: z.uuid().nullable().catch(null),
  hasCompletedFirstLaunch: z.boolean().catch(false),
  /** Where the map opens without a location fix. */
  city: citySchema.nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;
