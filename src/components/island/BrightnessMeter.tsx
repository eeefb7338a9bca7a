import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_BRIGHTNESS, MOOD_THRESHOLDS } from '../../lib/island/companion';
import { createStylesHook } from '../../styles/theme';
import { radii } from '../../styles/tokens';

const BOUNDARIES = [0, ...Object.values(MOOD_THRESHOLDS), MAX_BRIGHTNESS];

/** A bar with one segment per mood. */
export function BrightnessMeter({ brightness }: { brightness: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('island.brightness')}
      aria-valuemin={0}
      aria-valuemax={MAX_BRIGHTNESS}
      aria-valuenow={brightness}
      style={styles.meter}
    >
      {BOUNDARIES.slice(0, -1).map((start, index) => {
        const span = BOUNDARIES[index + 1] - start;
        const fraction = Math.min(Math.max((brightness - start) / span, 0), 1);
        return (
          <View key={start} style={[styles.segment, { flex: span }]}>
            <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  meter: { flexDirection: 'row', gap: 3, marginVertical: 3 },
  segment: {
    height: 8,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  fill: { flex: 1, backgroundColor: colors.sun },
}));
