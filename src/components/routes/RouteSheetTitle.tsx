import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useControllers } from '../../hooks/useControllers';
import { useUnits } from '../../hooks/useUnits';
import { formatTemperature } from '../../i18n/formatters';
import type { Place } from '../../lib/geo/place';
import { getSunPosition, isDaylight } from '../../lib/sun/sunPosition';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { WeatherIcon } from '../common/WeatherIcon';

interface Props {
  destination: Place;
  /** True only while the sheet also shows the weather's credit, below the cards. */
  showsWeather: boolean;
}

export function RouteSheetTitle({ destination, showsWeather }: Props) {
  const { t } = useTranslation();
  const { currentWeather, deviceStatus } = useControllers();
  const weather = useStore(currentWeather.store, state => state.snapshot);
  const minuteMs = useStore(deviceStatus.store, state => state.minuteMs);
  const isNight = !isDaylight(getSunPosition(destination.position, minuteMs));
  const units = useUnits();
  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={1}
        style={styles.title}
      >
        {t('routes.title', { name: destination.name })}
      </AppText>
      {showsWeather && weather !== null && weather.temperatureC !== null && (
        <>
          <WeatherIcon
            condition={weather.condition}
            isNight={isNight}
            size={18}
          />
          <AppText variant="caption" color="foregroundMuted">
            {formatTemperature(weather.temperatureC, units)}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
});
