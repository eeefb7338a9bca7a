import type { RouteStep } from '../lib/routing/routeOption';
import { i18n } from './i18n';

/** Returns, for example, "Turn right onto Mill Lane". */
export function formatStepInstruction({
  maneuver,
  streetName,
}: RouteStep): string {
  return streetName === null
    ? i18n.t(`routes.steps.unnamed.${maneuver}`)
    : i18n.t(`routes.steps.named.${maneuver}`, { streetName });
}

/** Returns, for example, "Keep to the left side", or null on a way without sides. */
export function formatStepSide({ side }: RouteStep): string | null {
  return side && i18n.t(`routes.steps.side.${side}`);
}
