import { formatMinutes } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import type { Companion } from '../../lib/island/companion';
import { getGrowth } from '../../lib/island/growth';
import type { Mood, PetType } from '../../lib/island/pets';
import type { Plant } from '../../lib/island/plant';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../lib/time/durations';

/** Formats a duration in minutes below an hour, in hours below two days, and in days from there. */
export function formatWait(durationMs: number): string {
  const minutes = Math.max(1, Math.floor(durationMs / MINUTE_MS));
  if (minutes < 60) {
    return i18n.t('island.wait.minutes', { count: minutes });
  }
  const hours = Math.round(durationMs / HOUR_MS);
  return hours < 48
    ? i18n.t('island.wait.hours', { count: hours })
    : i18n.t('island.wait.days', { count: Math.round(durationMs / DAY_MS) });
}

function getStageKey(plant: Plant, nowMs: number) {
  const { visibleStage, isResting } = getGrowth(plant, nowMs);
  return isResting ? 'resting' : visibleStage;
}

export function formatStage(plant: Plant, nowMs: number): string {
  return i18n.t(`island.stage.${getStageKey(plant, nowMs)}`);
}

export function formatNextChange(plant: Plant, nowMs: number): string {
  const wait = formatWait(getGrowth(plant, nowMs).nextChangeAt - nowMs);
  return i18n.t(`island.nextChange.${getStageKey(plant, nowMs)}`, { wait });
}

/** A quiet pet is resting, and a walker with more shade than sun hears about the shade. */
export function formatCompanionSummary({
  mood,
  sunMinutes,
  shadeMinutes,
}: Companion): string {
  const isShadeWalker = shadeMinutes > sunMinutes;
  if (mood === 'quiet') {
    return isShadeWalker
      ? i18n.t('island.summary.restingInShade', { count: shadeMinutes })
      : i18n.t('island.summary.resting');
  }
  return i18n.t(
    isShadeWalker ? 'island.summary.shadeAndSun' : 'island.summary.sun',
    {
      sun: formatMinutes(sunMinutes),
      shade: formatMinutes(shadeMinutes),
    },
  );
}

export function formatMood(petType: PetType, mood: Mood): string {
  return i18n.t(`island.mood.${mood}`, {
    pet: i18n.t(`common.pet.${petType}`),
  });
}
