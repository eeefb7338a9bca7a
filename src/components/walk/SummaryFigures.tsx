import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WalkSummary } from '../../controllers/walk/walkSummaryReader';
import { useUnits } from '../../hooks/useUnits';
import { measureDistance } from '../../i18n/formatters';
import { toFullMinutes } from '../../lib/walk/rays';
import { isOvercast } from '../../lib/weather/weatherSnapshot';
import { useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { Card } from '../common/Card';
import { WalkedLine } from './WalkedLine';
import { WalkFigure } from './WalkFigure';

/** The walked line, over the distance and the minutes that serve as its legend. */
export function SummaryFigures({ walk, runs }: WalkSummary) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const units = useUnits();
  const formatMinuteCount = (seconds: number) =>
    seconds > 0 && toFullMinutes(seconds) === 0
      ? t('walk.summary.underOne')
      : String(toFullMinutes(seconds));
  return (
    <Card style={styles.card}>
      {runs.length > 0 && <WalkedLine runs={runs} />}
      <View style={styles.figures}>
        <WalkFigure
          label={t('walk.summary.distance')}
          {...measureDistance(walk.distanceM, units)}
        />
        <WalkFigure
          label={t(
            isOvercast(walk)
              ? 'walk.summary.onSunnySide'
              : 'walk.summary.inSun',
          )}
          value={formatMinuteCount(walk.sunSeconds)}
          unit={t('walk.summary.minutesUnit')}
          marker={
            <View style={[styles.swatch, { backgroundColor: colors.sun }]} />
          }
        />
        <WalkFigure
          label={t('walk.summary.inShade')}
          value={formatMinuteCount(walk.shadeSeconds)}
          unit={t('walk.summary.minutesUnit')}
          marker={
            <View style={[styles.swatch, { backgroundColor: colors.shade }]} />
          }
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, paddingBottom: spacing.xs },
  figures: { flexDirection: 'row', paddingVertical: 10 },
  swatch: { width: 8, height: 8, borderRadius: radii.pill },
});
