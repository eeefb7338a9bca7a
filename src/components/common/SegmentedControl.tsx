import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { Palette } from '../../styles/palettes';
import { createStylesHook, useTheme } from '../../styles/theme';
import { FLOATING_SHADOW, radii, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
  selectedFill?: keyof Palette;
  selectedText?: keyof Palette;
}

interface Props<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
  isFloating?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
  isFloating = false,
}: Props<Value>) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isFloating && styles.floating]}
    >
      {options.map(option => {
        const {
          icon: Icon,
          selectedFill = 'primary',
          selectedText = 'onPrimary',
        } = option;
        const isSelected = option.value === selectedValue;
        const textColor = isSelected ? selectedText : 'foreground';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={[
              styles.segment,
              isSelected && { backgroundColor: colors[selectedFill] },
            ]}
          >
            {Icon && <Icon size={18} color={colors[textColor]} />}
            <AppText variant="bodyStrong" color={textColor}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  floating: { backgroundColor: colors.surface, boxShadow: FLOATING_SHADOW },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
}));
