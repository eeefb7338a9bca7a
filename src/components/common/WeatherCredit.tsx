import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** The attribution page. The app never requests it: the system browser opens it. */
const ATTRIBUTION_URL = 'https://open-meteo.com/';

/** The link that the weather data's licence requires beside displayed weather. */
export function WeatherCredit() {
  const { t } = useTranslation();
  const label = t('common.weatherCredit');
  return (
    <Touchable
      role="link"
      aria-label={label}
      onPress={() => Linking.openURL(ATTRIBUTION_URL)}
      style={styles.link}
    >
      <AppText variant="footnote" color="foregroundMuted" style={styles.text}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'center', justifyContent: 'center' },
  text: { textDecorationLine: 'underline' },
});
