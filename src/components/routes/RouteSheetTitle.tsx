import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useControllers } from '../../hooks/useControllers';
import { useUnits } from '../../hooks/useUnits';
import { formatTemperature } from '../../i18n/formatters';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { WeatherCredit } from '../common/WeatherCredit';
import { WeatherIcon } from '../common/WeatherIcon';

/** The destination, over the current weather. */
export function RouteSheetTitle({ name }: { name: string }) {
  const { t } = useTranslation();
  const { currentWeather } = useControllers();
  const weather = useStore(currentWeather.store, state => state.snapshot);
  const units = useUnits();
  return (
    <View>
      <AppText role="heading" variant="heading" numberOfLines={1}>
        {t('routes.title', { name })}
      </AppText>
      {weather !== null && weather.temperatureC !== null && (
        <View style={styles.weather}>
          <WeatherIcon condition={weather.condition} size={15} />
          <AppText variant="captionStrong" color="foregroundMuted">
            {formatTemperature(weather.temperatureC, units)}
          </AppText>
          <View style={styles.credit}>
            <WeatherCredit />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  weather: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  // The link's touch target is taller than its line of text.
  credit: { flexShrink: 1, marginLeft: spacing.xs, marginVertical: -13 },
});
