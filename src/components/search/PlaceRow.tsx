import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { formatDistance } from '../../i18n/formatters';
import { useUnits } from '../../hooks/useUnits';
import { createStylesHook, useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const SKELETON_WIDTHS = ['62%', '44%', '70%', '52%'] as const;

interface Props {
  icon: LucideIcon;
  name: string;
  detail?: string;
  distanceM?: number;
  onPress(): void;
}

export function PlaceRow({
  icon: Icon,
  name,
  detail,
  distanceM,
  onPress,
}: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const units = useUnits();
  const distance =
    distanceM === undefined ? undefined : formatDistance(distanceM, units);
  return (
    <Touchable
      aria-label={[name, detail, distance].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      <View style={styles.iconDisc}>
        <Icon size={20} color={colors.primary} />
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {name}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="foregroundMuted" numberOfLines={2}>
            {detail}
          </AppText>
        )}
      </View>
      {distance !== undefined && (
        <AppText variant="captionStrong" color="foregroundMuted">
          {distance}
        </AppText>
      )}
    </Touchable>
  );
}

/** Stands in for the rows while the first answer loads. */
export function PlaceRowSkeletons() {
  const styles = useStyles();
  return SKELETON_WIDTHS.map(width => (
    <View key={width} style={styles.row}>
      <View style={[styles.iconDisc, styles.skeletonDisc]} />
      <View style={styles.text}>
        <View style={[styles.skeletonLine, { width }]} />
        <View style={[styles.skeletonLine, styles.skeletonDetail]} />
      </View>
    </View>
  ));
}

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 66,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  iconDisc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 42,
    height: 42,
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
  },
  text: { flex: 1 },
  skeletonDisc: { backgroundColor: colors.surfaceMuted },
  skeletonLine: {
    height: 13,
    marginVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  skeletonDetail: { width: '32%', height: 10 },
}));
