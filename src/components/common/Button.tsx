import type { LucideIcon } from 'lucide-react-native';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../../styles/theme';
import { BUTTON_HEIGHT, radii, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'primary', text: 'onPrimary' },
  secondary: { fill: 'surfaceMuted', text: 'foreground' },
  danger: { fill: 'danger', text: 'onDanger' },
  text: { fill: null, text: 'primary' },
} as const;

const DISABLED_COLORS = {
  fill: 'surfaceMuted',
  text: 'foregroundMuted',
} as const;

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isDisabled = false,
  isBusy = false,
  style,
}: Props) {
  const { colors } = useTheme();
  const { fill, text } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && [styles.filled, { backgroundColor: colors[fill] }],
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[text]} />}
      {!isBusy && Icon && <Icon size={20} color={colors[text]} />}
      <AppText
        variant={variant === 'text' ? 'bodyStrong' : 'button'}
        color={text}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  filled: { minHeight: BUTTON_HEIGHT },
  label: { flexShrink: 1 },
});
