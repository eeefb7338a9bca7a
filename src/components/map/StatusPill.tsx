import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, View } from 'react-native';
import { createStylesHook, useTheme } from '../../styles/theme';
import { FLOATING_SHADOW, radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

/** At the default text size. */
export const STATUS_PILL_HEIGHT = 36;

interface Props {
  label: string;
  /** Without an icon, the pill shows a spinner. */
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
}

/** One short message over the map. */
export function StatusPill({ label, icon: Icon, action }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View role="status" style={styles.pill}>
      <View aria-hidden>
        {Icon ? (
          <Icon size={17} color={colors.foregroundMuted} />
        ) : (
          <ActivityIndicator color={colors.primary} />
        )}
      </View>
      <AppText variant="captionStrong" style={styles.label}>
        {label}
      </AppText>
      {action && <Button variant="text" {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  pill: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  label: { flexShrink: 1, paddingVertical: spacing.sm },
  action: { paddingHorizontal: spacing.xs },
}));
