import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnits } from '../../hooks/useUnits';
import { formatDistance, formatMinutes } from '../../i18n/formatters';
import type { RouteComparison } from '../../lib/routing/ranking';
import type { RouteOption } from '../../lib/routing/routeOption';
import type { Goal } from '../../lib/sun/goal';
import { createStylesHook } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { GOAL_APPEARANCE } from '../common/GoalSwitch';
import { Touchable } from '../common/Touchable';
import { ExposureStrip } from './ExposureStrip';
import { formatComparison, formatRouteTitle, SEPARATOR } from './routeWording';

/** At the default text size. */
export const ROUTE_CARD_HEIGHT = 80;

interface Props {
  route: RouteOption;
  comparison: RouteComparison;
  goal: Goal;
  isOvercast: boolean;
  isSelected: boolean;
  onPress(): void;
}

export function RouteOptionCard({
  route,
  comparison,
  goal,
  isOvercast,
  isSelected,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const units = useUnits();
  const sky = isOvercast ? 'overcast' : 'clear';
  const title = formatRouteTitle(route);
  const percent = t('routes.card.percent', { percent: comparison.goalPercent });
  const goalName = t(`routes.card.${sky}.${goal}`);
  const length = [
    formatMinutes(comparison.durationMin),
    formatDistance(route.distanceM, units),
  ].join(SEPARATOR);
  const worth = formatComparison(comparison, goal, isOvercast);
  const isGain = comparison.gainMin > 0 && !isOvercast;
  const sunMinutes =
    goal === 'shade' &&
    t(`routes.card.${sky}.sunMinutes`, {
      duration: formatMinutes(comparison.sunMin),
    });

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[title, `${percent} ${goalName}`, length, worth, sunMinutes]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress()}
      style={[styles.card, isSelected && styles.selected]}
    >
      <View style={styles.titleRow}>
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.fill}>
          {title}
        </AppText>
        <AppText variant="number" style={styles.percent}>
          {percent}
        </AppText>
        <AppText variant="caption" color="foregroundMuted">
          {goalName}
        </AppText>
      </View>
      <View style={styles.detailRow}>
        <AppText variant="caption" color="foregroundMuted">
          {length}
        </AppText>
        <AppText
          variant={isGain ? 'captionStrong' : 'caption'}
          color={isGain ? GOAL_APPEARANCE[goal].text : 'foregroundMuted'}
        >
          {worth}
        </AppText>
      </View>
      <View style={styles.stripRow}>
        <View style={styles.fill}>
          <ExposureStrip route={route} />
        </View>
        {sunMinutes && (
          <AppText
            variant="footnote"
            color="foregroundMuted"
            style={[styles.sunMinutes, isOvercast && styles.sunnySideMinutes]}
          >
            {sunMinutes}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    justifyContent: 'center',
    minHeight: ROUTE_CARD_HEIGHT,
    paddingHorizontal: 14,
    paddingTop: spacing.xs,
    paddingBottom: 6,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primarySoft,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
  fill: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  percent: { fontSize: 23, lineHeight: 28 },
  detailRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  stripRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 16,
    marginTop: 2,
  },
  // The widths fit two digits, so the strips of all cards are equally long.
  sunMinutes: { minWidth: 88, paddingLeft: spacing.sm, textAlign: 'right' },
  sunnySideMinutes: { minWidth: 114 },
}));
