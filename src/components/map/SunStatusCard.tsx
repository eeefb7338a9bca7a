import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { ShadowLayerState } from '../../controllers/tiles/shadowLayer';
import { useControllers } from '../../hooks/useControllers';
import { useStateWhileFocused } from '../../hooks/useStateWhileFocused';
import { formatClockTime } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import type { LatLon } from '../../lib/geo/coordinates';
import {
  getCompassPoint,
  getDaylightPeriod,
  getElapsedFraction,
  type DaylightPeriod,
} from '../../lib/sun/daylight';
import { getSunPosition, type SunPosition } from '../../lib/sun/sunPosition';
import { isOvercast } from '../../lib/weather/weatherSnapshot';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { WeatherCredit } from '../common/WeatherCredit';
import { SunArc } from './SunArc';

interface Props {
  /** Where the sun's course is computed. */
  center: LatLon;
  /** Null unless it is accurate enough to tell sun from shade. */
  position: LatLon | null;
}

const selectRoofs = ({ roofs }: ShadowLayerState) => ({ roofs });

function formatSunCourse(
  { isDay, endMs }: DaylightPeriod,
  { azimuthDeg }: SunPosition,
): string {
  const direction = i18n.t(`map.directions.${getCompassPoint(azimuthDeg)}`);
  if (endMs === null) {
    return isDay
      ? i18n.t('map.sun.staysUp', { direction })
      : i18n.t('map.sun.staysDown');
  }
  const time = formatClockTime(endMs);
  return isDay
    ? i18n.t('map.sun.sets', { direction, time })
    : i18n.t('map.sun.rises', { time });
}

export function SunStatusCard({ center, position }: Props) {
  const { t } = useTranslation();
  const { currentWeather, deviceStatus, shadowLayer, tileLoader } =
    useControllers();
  const minuteMs = useStore(deviceStatus.store, state => state.minuteMs);
  const weather = useStore(currentWeather.store, state => state.snapshot);
  // The roofs change when building tiles arrive, and the exposure with them.
  useStateWhileFocused(shadowLayer.store, selectRoofs);
  const exposure = position
    ? tileLoader.getExposureAt(position, minuteMs)
    : 'unknown';

  const sun = getSunPosition(center, minuteMs);
  const period = useMemo(
    () => getDaylightPeriod(center, minuteMs),
    [center, minuteMs],
  );
  const daySky = isOvercast(weather) ? 'overcast' : 'clear';
  const sky = period.isDay ? daySky : 'night';
  const title = period.isDay
    ? t(`map.sun.${daySky}.${exposure}`, {
        elevationDeg: Math.ceil(sun.elevationDeg),
      })
    : t('map.sun.night');

  return (
    <Card isFloating style={styles.card}>
      <View style={styles.row}>
        <SunArc fraction={getElapsedFraction(period, minuteMs)} sky={sky} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="foregroundMuted">
            {formatSunCourse(period, sun)}
          </AppText>
        </View>
      </View>
      {sky === 'overcast' && (
        <View style={styles.credit}>
          <WeatherCredit />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  // The link's touch target is taller than its line of text.
  credit: { marginTop: -spacing.sm, marginBottom: -spacing.lg },
});
