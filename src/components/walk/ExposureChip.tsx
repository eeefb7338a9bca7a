import Cloud from 'lucide-react-native/icons/cloud';
import Moon from 'lucide-react-native/icons/moon';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useControllers } from '../../hooks/useControllers';
import { useUnits } from '../../hooks/useUnits';
import { formatDistance } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import type { UnitSystem } from '../../lib/settings/settings';
import { getSunPosition, isDaylight } from '../../lib/sun/sunPosition';
import { getFixPosition } from '../../lib/walk/locationFix';
import type { Guidance } from '../../lib/walk/routeGuide';
import type { TrackPoint } from '../../lib/walk/walk';
import { isOvercast } from '../../lib/weather/weatherSnapshot';
import { useTheme } from '../../styles/theme';
import { FLOATING_SHADOW, radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { GOAL_APPEARANCE } from '../common/GoalSwitch';

interface Props {
  point: TrackPoint;
  guidance: Guidance;
}

function getChipContent(
  { point, guidance }: Props,
  isSkyOvercast: boolean,
  units: UnitSystem,
) {
  if (!isDaylight(getSunPosition(getFixPosition(point), point.t))) {
    return { Icon: Moon, text: i18n.t('walk.exposure.night') };
  }
  if (point.inSun && isSkyOvercast) {
    return { Icon: Cloud, text: i18n.t('walk.exposure.overcast') };
  }
  const exposure = point.inSun ? 'sun' : 'shade';
  const changeM = point.inSun ? guidance.nextShadeM : guidance.nextSunM;
  const text =
    changeM === null || guidance.status !== 'onRoute' || isSkyOvercast
      ? i18n.t(`walk.exposure.${exposure}`)
      : i18n.t(`walk.exposure.${point.inSun ? 'untilShade' : 'untilSun'}`, {
          distance: formatDistance(changeM, units),
        });
  return { Icon: GOAL_APPEARANCE[exposure].icon, text };
}

/** Says whether `point` is in sun or shade, and where that changes along the route. */
export function ExposureChip(props: Props) {
  const { colors } = useTheme();
  const { currentWeather } = useControllers();
  const isSkyOvercast = useStore(currentWeather.store, state =>
    isOvercast(state.snapshot),
  );
  const { Icon, text } = getChipContent(props, isSkyOvercast, useUnits());
  const { fill, onFill } = GOAL_APPEARANCE[props.point.inSun ? 'sun' : 'shade'];
  return (
    <View style={[styles.chip, { backgroundColor: colors[fill] }]}>
      <Icon size={20} color={colors[onFill]} />
      <AppText variant="bodyStrong" color={onFill} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flexShrink: 1 },
});
