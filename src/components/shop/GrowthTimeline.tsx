import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { STAGES } from '../../lib/island/plant';
import type { Species } from '../../lib/island/species';
import { HOUR_MS } from '../../lib/time/durations';
import { createStylesHook } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { PlantPortrait } from '../art/PlantPortrait';
import { AppText } from '../common/AppText';
import { formatWait } from '../island/islandText';

const PORTRAIT_SIZE = 48;

/** The four stages of `species`, each with its time since planting. */
export function GrowthTimeline({ species }: { species: Species }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const times = [
    t('shop.today'),
    ...species.stageHours.map(hours => formatWait(hours * HOUR_MS)),
  ];
  return (
    <View style={styles.timeline}>
      {STAGES.map((stage, index) => (
        <View
          key={stage}
          accessible
          role="img"
          aria-label={`${t(`island.stage.${stage}`)}, ${times[index]}`}
          style={styles.stage}
        >
          <PlantPortrait
            speciesId={species.id}
            stage={stage}
            size={PORTRAIT_SIZE}
          />
          <AppText variant="footnote" color="foregroundMuted">
            {times[index]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  timeline: {
    flexDirection: 'row',
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  stage: { flex: 1, alignItems: 'center' },
}));
