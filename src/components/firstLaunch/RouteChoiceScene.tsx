import Sun from 'lucide-react-native/icons/sun';
import Umbrella from 'lucide-react-native/icons/umbrella';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FLOATING_SHADOW, radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { ART_COLORS } from './artColors';
import { SceneFrame } from './SceneFrame';
import { SCENE_SIZE } from './sceneParts';
import { TownDiorama } from './TownDiorama';

/** A sunny and a shady route around the same park. */
export function RouteChoiceScene() {
  const { t } = useTranslation();
  return (
    <SceneFrame sky="cool">
      <TownDiorama size={SCENE_SIZE} overlay="routes" />
      <View style={[styles.tag, styles.shadeTag]}>
        <Umbrella size={15} color={ART_COLORS.white} />
        <AppText
          variant="captionStrong"
          allowFontScaling={false}
          style={styles.shadeText}
        >
          {t('firstLaunch.mostShade')}
        </AppText>
      </View>
      <View style={[styles.tag, styles.sunTag]}>
        <Sun size={15} color={ART_COLORS.ink} />
        <AppText
          variant="captionStrong"
          allowFontScaling={false}
          style={styles.sunText}
        >
          {t('firstLaunch.mostSun')}
        </AppText>
      </View>
    </SceneFrame>
  );
}

const styles = StyleSheet.create({
  tag: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderColor: ART_COLORS.white,
    borderRadius: radii.pill,
    boxShadow: FLOATING_SHADOW,
  },
  shadeTag: { top: 156, left: 104, backgroundColor: ART_COLORS.shade },
  shadeText: { color: ART_COLORS.white },
  sunTag: { top: 262, left: 192, backgroundColor: ART_COLORS.sun },
  sunText: { color: ART_COLORS.ink },
});
