import Flag from 'lucide-react-native/icons/flag';
import Signpost from 'lucide-react-native/icons/signpost';
import { useMemo } from 'react';
import { View } from 'react-native';
import type { ActiveWalk } from '../../controllers/walk/walkTrackerState';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useUnits } from '../../hooks/useUnits';
import { formatDistance } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import {
  formatStepInstruction,
  formatStepSide,
} from '../../i18n/stepFormatters';
import type { UnitSystem } from '../../lib/settings/settings';
import type { Guidance } from '../../lib/walk/routeGuide';
import {
  createStylesHook,
  createTheme,
  ThemeContext,
  useTheme,
} from '../../styles/theme';
import { FLOATING_SHADOW, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { GOAL_APPEARANCE } from '../common/GoalSwitch';
import { MANEUVER_ICONS } from '../routes/stepPresentation';

/** Within this distance a turn is announced again, and the side after it is shown. */
const NEAR_TURN_DISTANCE_M = 40;

const TEXT_VARIANTS = {
  turn: { title: 'title', body: 'bodyStrong' },
  message: { title: 'heading', body: 'body' },
  compact: { title: 'heading', body: 'captionStrong' },
} as const;

interface Props {
  walk: ActiveWalk;
  isCompact: boolean;
}

function isTurnNear({ nextStepDistanceM }: Guidance): boolean {
  return nextStepDistanceM <= NEAR_TURN_DISTANCE_M;
}

function formatSide(guidance: Guidance) {
  const { currentStep, nextStep } = guidance;
  return nextStep.side !== null &&
    (isTurnNear(guidance) || currentStep.side === null)
    ? i18n.t(`walk.nextSide.${nextStep.side}`)
    : formatStepSide(currentStep);
}

function getBannerContent(
  { guidance, destination }: ActiveWalk,
  units: UnitSystem,
) {
  switch (guidance.status) {
    case 'arrived':
      return {
        Icon: Flag,
        title: i18n.t('walk.arrived.title'),
        body: destination.name,
      };
    case 'offRoute':
      return {
        Icon: Signpost,
        title: i18n.t(
          guidance.progressM > 0
            ? 'walk.offRoute.title'
            : 'walk.offRoute.beforeStartTitle',
        ),
        body: i18n.t('walk.offRoute.body'),
      };
    case 'onRoute':
      return {
        Icon: MANEUVER_ICONS[guidance.nextStep.maneuver],
        title: formatDistance(guidance.nextStepDistanceM, units),
        body: formatStepInstruction(guidance.nextStep),
        side: formatSide(guidance),
      };
  }
}

/** Leaves out the distance, which would interrupt the screen reader with every fix. */
function formatTurnAnnouncement(guidance: Guidance): string {
  const instruction = formatStepInstruction(guidance.nextStep);
  return isTurnNear(guidance)
    ? instruction
    : i18n.t('walk.turnAhead', { instruction });
}

function BannerCard({ walk, isCompact }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { Icon, title, body, side } = getBannerContent(walk, useUnits());
  const isOnRoute = walk.guidance.status === 'onRoute';
  useAnnouncement(isOnRoute ? formatTurnAnnouncement(walk.guidance) : title);
  const variants = isCompact
    ? TEXT_VARIANTS.compact
    : TEXT_VARIANTS[isOnRoute ? 'turn' : 'message'];
  return (
    <View style={[styles.card, isCompact && styles.compactCard]}>
      <Icon size={isCompact ? 32 : 44} color={colors.foreground} />
      <View style={styles.text}>
        <AppText role="heading" variant={variants.title}>
          {title}
        </AppText>
        <AppText variant={variants.body} numberOfLines={2}>
          {body}
        </AppText>
        {side && (
          <AppText variant="caption" color={GOAL_APPEARANCE[walk.goal].text}>
            {side}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** Shows the next turn and the side to keep to. It is dark in both schemes, for glare. */
export function GuidanceBanner(props: Props) {
  const { id } = useTheme();
  const darkTheme = useMemo(() => createTheme(id, 'dark'), [id]);
  return (
    <ThemeContext value={darkTheme}>
      <BannerCard {...props} />
    </ThemeContext>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 108,
    paddingHorizontal: 20,
    paddingVertical: spacing.md,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  compactCard: {
    gap: spacing.md,
    minHeight: 0,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, gap: 1 },
}));
