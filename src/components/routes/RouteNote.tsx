import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import EqualApproximately from 'lucide-react-native/icons/equal-approximately';
import Moon from 'lucide-react-native/icons/moon';
import Route from 'lucide-react-native/icons/route';
import Sun from 'lucide-react-native/icons/sun';
import Umbrella from 'lucide-react-native/icons/umbrella';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useControllers } from '../../hooks/useControllers';
import { useDepartureTimeMs } from '../../hooks/useDepartureTimeMs';
import { formatClockTime } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import { getRouteVerdict } from '../../lib/routing/ranking';
import type { RouteOption } from '../../lib/routing/routeOption';
import { getDaylightPeriod } from '../../lib/sun/daylight';
import type { Goal } from '../../lib/sun/goal';
import { isOvercast } from '../../lib/weather/weatherSnapshot';
import { createStylesHook, useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';

const VERDICT_ICONS = {
  noSun: Umbrella,
  noShade: Sun,
  aboutTheSame: EqualApproximately,
};

interface Note {
  icon: LucideIcon;
  text: string;
}

interface Conditions {
  routes: RouteOption[];
  goal: Goal;
  departureAt: number;
  isSkyOvercast: boolean;
}

/** Returns the one thing that matters most about `routes` as a whole. */
function selectNote({
  routes,
  goal,
  departureAt,
  isSkyOvercast,
}: Conditions): Note | null {
  const { isDay, endMs } = getDaylightPeriod(
    routes[0].geometry[0],
    departureAt,
  );
  if (!isDay) {
    const text =
      endMs === null
        ? i18n.t('routes.notes.polarNight')
        : i18n.t('routes.notes.night', { time: formatClockTime(endMs) });
    return { icon: Moon, text };
  }
  if (isSkyOvercast) {
    return { icon: Cloud, text: i18n.t(`routes.notes.overcast.${goal}`) };
  }
  const verdict = getRouteVerdict(routes, goal);
  if (verdict !== null) {
    return {
      icon: VERDICT_ICONS[verdict],
      text: i18n.t(`routes.notes.${verdict}`),
    };
  }
  if (routes.length < 3) {
    const noteKey = routes.length === 1 ? 'oneRoute' : 'twoRoutes';
    return { icon: Route, text: i18n.t(`routes.notes.${noteKey}`) };
  }
  return null;
}

/** The plan must have routes. */
export function RouteNote() {
  const { colors } = useTheme();
  const styles = useStyles();
  const { currentWeather, goalSwitch, routePlanner } = useControllers();
  const routes = useStore(routePlanner.store, state => state.routes);
  const goal = useStore(goalSwitch.store, state => state.goal);
  const isSkyOvercast = useStore(currentWeather.store, state =>
    isOvercast(state.snapshot),
  );
  const departureAt = useDepartureTimeMs();
  const note = selectNote({ routes, goal, departureAt, isSkyOvercast });
  if (note === null) {
    return null;
  }
  return (
    <View role="status" style={styles.note}>
      <note.icon size={17} color={colors.foregroundMuted} />
      <AppText variant="captionStrong" style={styles.text}>
        {note.text}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    marginBottom: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colors.surfaceMuted,
  },
  text: { flex: 1 },
}));
