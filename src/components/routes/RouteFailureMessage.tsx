import Flag from 'lucide-react-native/icons/flag';
import RouteOff from 'lucide-react-native/icons/route-off';
import Ruler from 'lucide-react-native/icons/ruler';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RouteFailure } from '../../controllers/routes/routePlannerState';
import { useControllers } from '../../hooks/useControllers';
import { useUnits } from '../../hooks/useUnits';
import { formatDistance } from '../../i18n/formatters';
import { MAX_TRIP_DISTANCE_M } from '../../lib/routing/trip';
import { spacing } from '../../styles/tokens';
import { MessagePanel } from '../common/MessagePanel';
import { Notice } from '../common/Notice';

const FAILURE_ICONS = {
  connection: WifiOff,
  notConfigured: Wrench,
  noRoute: RouteOff,
  tooFar: Ruler,
  alreadyHere: Flag,
};

interface Props {
  kind: RouteFailure['kind'];
  /** Shrinks the message to a notice above the last routes. */
  hasRoutes: boolean;
}

export function RouteFailureMessage({ kind, hasRoutes }: Props) {
  const { t } = useTranslation();
  const { routePlanner } = useControllers();
  const distance = formatDistance(MAX_TRIP_DISTANCE_M, useUnits());
  const icon = FAILURE_ICONS[kind];
  const title =
    kind === 'connection'
      ? t('common.needsConnection')
      : t(`routes.failures.${kind}.title`);

  if (!hasRoutes) {
    const body = t(`routes.failures.${kind}.body`, { distance });
    return <MessagePanel icon={icon} title={title} body={body} />;
  }
  return kind === 'connection' ? (
    <Notice
      tone="error"
      style={styles.notice}
      icon={icon}
      title={title}
      action={{ label: t('common.retry'), onPress: routePlanner.retry }}
    />
  ) : (
    <Notice
      tone="error"
      style={styles.notice}
      icon={icon}
      title={title}
      body={t('routes.failures.lastRoutes')}
    />
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.sm } });
