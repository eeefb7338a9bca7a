import { formatMinutes } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import type { RouteComparison } from '../../lib/routing/ranking';
import type { RouteOption } from '../../lib/routing/routeOption';
import type { Goal } from '../../lib/sun/goal';

export const SEPARATOR = ' · ';

export function formatRouteTitle({ viaName }: RouteOption): string {
  return viaName === null
    ? i18n.t('routes.card.unnamed')
    : i18n.t('routes.card.via', { name: viaName });
}

/**
 * Returns what a route is worth against the shortest, such as "+2 min · 6 min more sun".
 * Under clouds it gives only the extra time.
 */
export function formatComparison(
  { isShortest, extraMin, gainMin }: RouteComparison,
  goal: Goal,
  isOvercast: boolean,
): string {
  if (isShortest) {
    return i18n.t('routes.card.shortest');
  }
  const parts: string[] = [];
  if (extraMin > 0) {
    parts.push(
      i18n.t('routes.card.extra', { duration: formatMinutes(extraMin) }),
    );
  }
  if (gainMin !== 0 && !isOvercast) {
    const isMoreSun = goal === 'sun' ? gainMin > 0 : gainMin < 0;
    parts.push(
      i18n.t(isMoreSun ? 'routes.card.moreSun' : 'routes.card.lessSun', {
        duration: formatMinutes(Math.abs(gainMin)),
      }),
    );
  }
  return parts.join(SEPARATOR) || i18n.t('routes.card.sameTime');
}
