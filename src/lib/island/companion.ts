import { HOUR_MS } from '../time/durations';
import type { Walk } from '../walk/walk';
import type { Mood } from './pets';

/** "The last 3 days" of the brightness and of the quiet mood. */
export const RECENT_WALK_WINDOW_MS = 72 * HOUR_MS;
export const MAX_BRIGHTNESS = 100;
const BRIGHTNESS_PER_SUN_MINUTE = 2;

/** The lowest brightness of each mood above quiet. */
export const MOOD_THRESHOLDS = { calm: 10, bright: 40, bouncy: 70 };

export interface Companion {
  mood: Mood;
  brightness: number;
  /** Whole minutes within RECENT_WALK_WINDOW_MS. */
  sunMinutes: number;
  shadeMinutes: number;
}

type RecentWalk = Pick<Walk, 'endedAt' | 'sunSeconds' | 'shadeSeconds'>;

function getMood(brightness: number): Mood {
  const moods = ['bouncy', 'bright', 'calm'] as const;
  return moods.find(mood => brightness >= MOOD_THRESHOLDS[mood]) ?? 'quiet';
}

/** Without a walk in the window the brightness is 0, so the pet is quiet after 3 days. */
export function getCompanion(
  completedWalks: readonly RecentWalk[],
  nowMs: number,
): Companion {
  const walks = completedWalks.filter(
    ({ endedAt }) =>
      endedAt !== null && nowMs - endedAt <= RECENT_WALK_WINDOW_MS,
  );
  const sumMinutes = (field: 'sunSeconds' | 'shadeSeconds') =>
    Math.floor(walks.reduce((total, walk) => total + walk[field], 0) / 60);
  const sunMinutes = sumMinutes('sunSeconds');
  const brightness = Math.min(
    MAX_BRIGHTNESS,
    sunMinutes * BRIGHTNESS_PER_SUN_MINUTE,
  );
  return {
    mood: getMood(brightness),
    brightness,
    sunMinutes,
    shadeMinutes: sumMinutes('shadeSeconds'),
  };
}
