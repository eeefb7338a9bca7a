import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import launchLogo from '../components/launch/launchLogo.png';
import { createStylesHook } from '../styles/theme';

/** The size of the logo, margin included, on the native launch screens that this one continues. */
const LOGO_SIZE = 288;

export function LaunchScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Image
        source={launchLogo}
        accessible
        aria-label={t('common.appName')}
        fadeDuration={0}
        style={styles.logo}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
  logo: { width: LOGO_SIZE, height: LOGO_SIZE },
}));
