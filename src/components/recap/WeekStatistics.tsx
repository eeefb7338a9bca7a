import type { LucideIcon } from 'lucide-react-native';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '../../hooks/useUnits';
import { formatDistance } from '../../i18n/formatters';
import type { WeekRecap } from '../../lib/recap/weekRecap';
import type { Palette } from '../../styles/palettes';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Quantity } from './Quantity';

interface TileProps {
  icon: LucideIcon;
  color: keyof Palette;
  label: string;
  quantity: string;
  detail: string;
}

function StatisticTile({
  icon: Icon,
  color,
  label,
  quantity,
  detail,
}: TileProps) {
  const { colors } = useTheme();
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${quantity}, ${detail}`}
      style={styles.tile}
    >
      <View style={styles.labelRow}>
        <Icon size={17} color={colors[color]} />
        <AppText variant="captionStrong" color={color}>
          {label}
        </AppText>
      </View>
      <Quantity text={quantity} numberVariant="number" unitVariant="caption" />
      <AppText variant="footnote" color="foregroundMuted">
        {detail}
      </AppText>
    </Card>
  );
}

export function WeekStatistics({ week }: { week: WeekRecap }) {
  const { t } = useTranslation();
  const units = useUnits();
  return (
    <View style={styles.tiles}>
      <StatisticTile
        icon={Flame}
        color="sunText"
        label={t('recap.streak.label')}
        quantity={t('recap.streak.days', { count: week.longestStreakDays })}
        detail={t('recap.streak.detail')}
      />
      <StatisticTile
        icon={Footprints}
        color="primary"
        label={t('recap.walks.label')}
        quantity={String(week.walkCount)}
        detail={t('recap.walks.detail', {
          distance: formatDistance(week.distanceM, units),
          rays: t('common.rays', { count: week.raysEarned }),
        })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.md },
  tile: {
    flex: 1,
    gap: 2,
    paddingVertical: spacing.md,
    paddingRight: spacing.sm,
  },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
