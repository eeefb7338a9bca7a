import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type AccessibilityProps,
} from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const DESCRIPTION_COLORS = {
  neutral: 'foreground',
  positive: 'primary',
  error: 'danger',
} as const;

interface Props
  extends Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-expanded'> {
  icon: LucideIcon;
  title: string;
  /** What the row does, or how its last action ended. */
  description: string;
  /** Emphasises and announces `description` as an outcome. */
  tone?: keyof typeof DESCRIPTION_COLORS;
  isDestructive?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessory?: ReactNode;
  onPress(): void;
}

export function SettingsRow({
  icon: Icon,
  title,
  description,
  tone,
  isDestructive = false,
  isBusy = false,
  accessory,
  onPress,
  ...accessibilityProps
}: Props) {
  const { colors } = useTheme();
  const accent = isDestructive ? 'danger' : 'primary';
  useAnnouncement(tone || isBusy ? description : null);
  return (
    <Touchable
      aria-label={title}
      aria-busy={isBusy}
      accessibilityHint={description}
      disabled={isBusy}
      onPress={() => onPress()}
      style={styles.row}
      {...accessibilityProps}
    >
      <View style={[styles.icon, { backgroundColor: colors[`${accent}Soft`] }]}>
        {isBusy ? (
          <ActivityIndicator color={colors[accent]} />
        ) : (
          <Icon size={20} color={colors[accent]} />
        )}
      </View>
      <View style={styles.text}>
        <AppText
          variant="bodyStrong"
          color={isDestructive ? 'danger' : 'foreground'}
        >
          {title}
        </AppText>
        <AppText
          variant={tone ? 'captionStrong' : 'caption'}
          color={tone ? DESCRIPTION_COLORS[tone] : 'foregroundMuted'}
        >
          {description}
        </AppText>
      </View>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  icon: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
  },
  text: { flex: 1 },
});
