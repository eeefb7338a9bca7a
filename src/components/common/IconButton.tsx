import type { LucideIcon } from 'lucide-react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Palette } from '../../styles/palettes';
import { createStylesHook, useTheme } from '../../styles/theme';
import { FLOATING_SHADOW, radii } from '../../styles/tokens';
import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  color?: keyof Palette;
  /** Draws a raised disc, for use over the map or the island. */
  isFloating?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  color = 'foreground',
  isFloating = false,
  isDisabled = false,
  style,
}: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        isFloating && styles.floating,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon size={22} color={colors[color]} />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  floating: {
    width: 48,
    height: 48,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  disabled: { opacity: 0.3 },
}));
