import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useCountUp } from '../../hooks/useCountUp';
import { useAppliedPetType } from '../../hooks/usePremium';
import { formatMinutes } from '../../i18n/formatters';
import type { Mood } from '../../lib/island/pets';
import { MINUTE_MS } from '../../lib/time/durations';
import { MIN_WALK_DURATION_MS } from '../../lib/walk/rays';
import type { Walk } from '../../lib/walk/walk';
import { isOvercast } from '../../lib/weather/weatherSnapshot';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { PetPortrait } from '../art/PetPortrait';
import { AppText } from '../common/AppText';

const HALO_OPACITY = { light: 0.42, dark: 0.06 };
const PET_SHARE_OF_HALO = 0.84;

/** Returns the walk's goal if it mostly met it, and 'plain' where the words would overclaim. */
function getCharacter(walk: Walk) {
  const { goal, sunSeconds, shadeSeconds } = walk;
  if (goal === 'sun') {
    return sunSeconds > shadeSeconds && !isOvercast(walk) ? 'sun' : 'plain';
  }
  return shadeSeconds > sunSeconds ? 'shade' : 'plain';
}

function getSummaryMood({ raysEarned, goal }: Walk): Mood {
  if (raysEarned === 0) {
    return 'calm';
  }
  return goal === 'sun' ? 'bouncy' : 'bright';
}

function RayCount({ rays }: { rays: number }) {
  const { t } = useTranslation();
  const shownRays = useCountUp(rays, 0);
  return (
    <AppText
      role="heading"
      aria-label={t('walk.summary.rays', { count: rays })}
      variant="display"
      isCentered
    >
      {t('walk.summary.rays', { count: shownRays })}
    </AppText>
  );
}

/** The pet, the rays and one line about the walk. */
export function SummaryHero({ walk, size }: { walk: Walk; size: number }) {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const petType = useAppliedPetType();
  const isTooShort = walk.status === 'discarded';
  return (
    <View style={styles.hero}>
      <View style={[styles.portrait, { width: size, height: size }]}>
        <Svg width={size} height={size} viewBox="0 0 2 2" style={styles.halo}>
          {[1, 0.74].map(radius => (
            <Circle
              key={radius}
              cx={1}
              cy={1}
              r={radius}
              fill="#FFFFFF"
              opacity={HALO_OPACITY[colorScheme]}
            />
          ))}
        </Svg>
        <View>
          <PetPortrait
            petType={petType}
            mood={getSummaryMood(walk)}
            size={size * PET_SHARE_OF_HALO}
          />
        </View>
      </View>
      {walk.raysEarned > 0 ? (
        <RayCount rays={walk.raysEarned} />
      ) : (
        <AppText role="heading" variant="title" isCentered style={styles.title}>
          {t(
            isTooShort ? 'walk.summary.tooShort.title' : 'walk.summary.noRays',
          )}
        </AppText>
      )}
      <AppText color="foregroundMuted" isCentered>
        {isTooShort
          ? t('walk.summary.tooShort.body', {
              duration: formatMinutes(MIN_WALK_DURATION_MS / MINUTE_MS),
            })
          : t(`walk.summary.subtitle.${getCharacter(walk)}`, {
              destination: walk.destLabel,
            })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingHorizontal: spacing.lg },
  portrait: { alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute' },
  title: { marginTop: spacing.md, marginBottom: spacing.xs },
});
