import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '../../hooks/useUnits';
import { formatTemperature } from '../../i18n/formatters';
import type { WeatherSummary } from '../../lib/recap/weatherSummary';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { WeatherCredit } from '../common/WeatherCredit';
import { WeatherIcon } from '../common/WeatherIcon';

export function WeekWeatherCard({ weather }: { weather: WeatherSummary }) {
  const { t } = useTranslation();
  const units = useUnits();
  const { mostFrequentCondition: condition, meanTemperatureC } = weather;
  const hasWeather = condition !== null || meanTemperatureC !== null;
  return (
    <View>
      <Card accessible style={styles.card}>
        <WeatherIcon condition={condition} size={30} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">
            {condition === null
              ? t('recap.weather.noCondition')
              : t('recap.weather.condition', {
                  condition: t(`common.weather.${condition}`),
                })}
          </AppText>
          <AppText variant="caption" color="foregroundMuted">
            {meanTemperatureC === null
              ? t(`recap.weather.${hasWeather ? 'noTemperature' : 'missing'}`)
              : t('recap.weather.temperature', {
                  temperature: formatTemperature(meanTemperatureC, units),
                })}
          </AppText>
        </View>
      </Card>
      {hasWeather && <WeatherCredit />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
