import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useControllers } from '../../hooks/useControllers';
import { useUnits } from '../../hooks/useUnits';
import { formatTemperature } from '../../i18n/formatters';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { WeatherIcon } from '../common/WeatherIcon';

interface Props {
  destinationName: string;
  /** True only while the sheet also shows the weather's credit, below the cards. */
  showsWeather: boolean;
}

export function RouteSheetTitle({ destinationName, showsWeather }: Props) {
  const { t } = useTranslation();
  const { currentWeather } = useControllers();
  const weather = useStore(currentWeather.store, state => state.snapshot);
  const units = useUnits();
  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={1}
        style={styles.title}
      >
        {t('routes.title', { name: destinationName })}
      </AppText>
      {showsWeather && weather !== null && weather.temperatureC !== null && (
        <>
          <WeatherIcon condition={weather.condition} size={18} />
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
