import { formatDistance } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import { formatStepInstruction } from '../../i18n/stepFormatters';
import type { UnitSystem } from '../../lib/settings/settings';
import type { TrackingNotification } from '../../services/location';
import { getRaysSoFar, type ActiveWalk } from './walkTrackerState';

function formatTitle({ guidance }: ActiveWalk, units: UnitSystem): string {
  return guidance.status === 'onRoute'
    ? i18n.t('walk.notification.nextStep', {
        distance: formatDistance(guidance.nextStepDistanceM, units),
        instruction: formatStepInstruction(guidance.nextStep),
      })
    : i18n.t(`walk.${guidance.status}.title`);
}

/** Returns the next turn and the rays so far. */
export function createTrackingNotification(
  walk: ActiveWalk,
  units: UnitSystem,
): TrackingNotification {
  return {
    channelName: i18n.t('walk.notification.channelName'),
    title: formatTitle(walk, units),
    body: i18n.t('walk.notification.body', {
      count: getRaysSoFar(walk),
      destination: walk.destination.name,
    }),
  };
}
