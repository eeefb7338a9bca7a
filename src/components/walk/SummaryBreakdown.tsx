import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Flag from 'lucide-react-native/icons/flag';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '../../hooks/useUnits';
import {
  formatDistance,
  formatMinutes,
  formatTemperature,
} from '../../i18n/formatters';
import { getSunPosition, isDaylight } from '../../lib/sun/sunPosition';
import { SECOND_MS } from '../../lib/time/durations';
import {
  BONUS_DISTANCE_M,
  BONUS_RAYS,
  DAILY_RAY_LIMIT,
  getRayBreakdown,
  toFullMinutes,
} from '../../lib/walk/rays';
import type { Walk } from '../../lib/walk/walk';
import { isOvercast } from '../../lib/weather/weatherSnapshot';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { GOAL_APPEARANCE } from '../common/GoalSwitch';
import { WeatherCredit } from '../common/WeatherCredit';
import { WeatherIcon } from '../common/WeatherIcon';

interface RowProps {
  icon: ReactNode;
  label: string;
  detail?: string;
  /** A row without a value is muted. */
  value?: string;
}

function Row({ icon, label, detail, value }: RowProps) {
  return (
    <View accessible style={styles.row}>
      <View>{icon}</View>
      <View style={styles.rowText}>
        <AppText color={value === undefined ? 'foregroundMuted' : 'foreground'}>
          {label}
        </AppText>
        {detail && (
          <AppText variant="footnote" color="foregroundMuted">
            {detail}
          </AppText>
        )}
      </View>
      {value && <AppText variant="bodyStrong">{value}</AppText>}
    </View>
  );
}

function RowIcon({ icon: Icon }: { icon: LucideIcon }) {
  return <Icon size={20} color={useTheme().colors.foregroundMuted} />;
}

function getUncountedMinutes(walk: Walk): number {
  const elapsedS =
    ((walk.endedAt ?? walk.startedAt) - walk.startedAt) / SECOND_MS;
  return toFullMinutes(elapsedS - walk.sunSeconds - walk.shadeSeconds);
}

/** Shows how the rays add up, and the weather. */
export function SummaryBreakdown({ walk }: { walk: Walk }) {
  const { t } = useTranslation();
  const units = useUnits();
  const { goal, weatherCondition, weatherTempC } = walk;
  const { minuteRays, bonusRays, uncappedRays } = getRayBreakdown(goal, walk);
  const minutesKey = goal === 'sun' && isOvercast(walk) ? 'overcast' : goal;
  const distance = formatDistance(BONUS_DISTANCE_M, units);
  const uncountedMinutes = getUncountedMinutes(walk);
  const isNight = !isDaylight(
    getSunPosition([walk.destLat, walk.destLon], walk.startedAt),
  );
  const hasWeather = weatherCondition !== null || weatherTempC !== null;
  return (
    <View>
      <Card style={styles.card}>
        <Row
          icon={<RowIcon icon={GOAL_APPEARANCE[goal].icon} />}
          label={t(`walk.summary.minutes.${minutesKey}`, { count: minuteRays })}
          value={`+${minuteRays}`}
        />
        <Row
          icon={<RowIcon icon={Flag} />}
          {...(bonusRays > 0
            ? {
                label: t('walk.summary.bonus', { distance }),
                value: `+${bonusRays}`,
              }
            : {
                label: t('walk.summary.noBonus', {
                  distance,
                  count: BONUS_RAYS,
                }),
              })}
        />
        {uncappedRays > walk.raysEarned && (
          <Row
            icon={<RowIcon icon={CircleCheck} />}
            label={t('walk.summary.limit', { limit: DAILY_RAY_LIMIT })}
            value={`−${uncappedRays - walk.raysEarned}`}
          />
        )}
        {uncountedMinutes > 0 && (
          <Row
            icon={<RowIcon icon={TimerOff} />}
            label={t('walk.summary.uncounted', {
              duration: formatMinutes(uncountedMinutes),
            })}
            detail={t('walk.summary.uncountedReason')}
          />
        )}
        {hasWeather ? (
          <Row
            icon={
              <WeatherIcon condition={weatherCondition} isNight={isNight} />
            }
            label={t(
              weatherCondition
                ? `common.weather.${weatherCondition}`
                : 'walk.summary.weather',
            )}
            value={
              weatherTempC === null
                ? undefined
                : formatTemperature(weatherTempC, units)
            }
          />
        ) : (
          <Row
            icon={<RowIcon icon={CloudOff} />}
            label={t('walk.summary.noWeather')}
            detail={t('walk.summary.noWeatherReason')}
          />
        )}
      </Card>
      {hasWeather && <WeatherCredit />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 7,
  },
  rowText: { flex: 1 },
});
