import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Palette } from '../../styles/palettes';
import { useTheme } from '../../styles/theme';
import { MAX_FONT_SCALE, typography } from '../../styles/tokens';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: keyof Palette;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'foreground',
  isCentered = false,
  style,
  ...textProps
}: Props) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  centered: { textAlign: 'center' },
});
