import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '../../hooks/useUnits';
import { measureDistance } from '../../i18n/formatters';
import type { WeekRecap } from '../../lib/recap/weekRecap';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { RayIcon } from '../common/RayIcon';

const ICON_SIZE = 22;

interface TileProps {
  icon: ReactNode;
  label: string;
  value: string | number;
  unit?: string;
}

function StatisticTile({ icon, label, value, unit }: TileProps) {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value} ${unit ?? ''}`.trim()}
      style={styles.tile}
    >
      <View style={styles.valueRow}>
        <AppText variant="number" style={styles.value}>
          {value}
          {unit !== undefined && (
            <AppText variant="caption" color="foregroundMuted">
              {` ${unit}`}
            </AppText>
          )}
        </AppText>
        <View>{icon}</View>
      </View>
      <AppText variant="caption" color="foregroundMuted">
        {label}
      </AppText>
    </Card>
  );
}

export function WeekStatistics({ week }: { week: WeekRecap }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const units = useUnits();
  return (
    <View style={styles.grid}>
      <StatisticTile
        icon={<Flame size={ICON_SIZE} color={colors.sunText} />}
        label={t('recap.streak')}
        value={week.longestStreakDays}
        unit={t('recap.streakUnit', { count: week.longestStreakDays })}
      />
      <StatisticTile
        icon={<Footprints size={ICON_SIZE} color={colors.primary} />}
        label={t('recap.walks', { count: week.walkCount })}
        value={week.walkCount}
      />
      <StatisticTile
        icon={<Route size={ICON_SIZE} color={colors.primary} />}
        label={t('recap.distance')}
        {...measureDistance(week.distanceM, units)}
      />
      <StatisticTile
        icon={<RayIcon size={ICON_SIZE} />}
        label={t('recap.rays')}
        value={week.raysEarned}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, flexBasis: '40%', paddingVertical: spacing.md },
  valueRow: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
});
