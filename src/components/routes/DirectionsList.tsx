import { View } from 'react-native';
import { useUnits } from '../../hooks/useUnits';
import { formatDistance } from '../../i18n/formatters';
import {
  formatStepInstruction,
  formatStepSide,
} from '../../i18n/stepFormatters';
import type { RouteStep } from '../../lib/routing/routeOption';
import { createStylesHook, useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { MANEUVER_ICONS } from './stepPresentation';

/** Shorter distances round to 0. */
const MIN_SHOWN_DISTANCE_M = 5;

function StepRow({ step }: { step: RouteStep }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const units = useUnits();
  const Icon = MANEUVER_ICONS[step.maneuver];
  const side = formatStepSide(step);
  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={styles.iconDisc}>
        <Icon size={20} color={colors.primary} />
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{formatStepInstruction(step)}</AppText>
        {side !== null && (
          <AppText variant="caption" color="foregroundMuted">
            {side}
          </AppText>
        )}
      </View>
      {step.distanceM >= MIN_SHOWN_DISTANCE_M && (
        <AppText variant="captionStrong" color="foregroundMuted">
          {formatDistance(step.distanceM, units)}
        </AppText>
      )}
    </View>
  );
}

export function DirectionsList({ steps }: { steps: RouteStep[] }) {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {steps.map((step, index) => (
        <StepRow key={index} step={step} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  list: { paddingBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  iconDisc: {
    padding: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
  },
  text: { flex: 1 },
}));
