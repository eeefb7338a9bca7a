import { View, type ViewProps } from 'react-native';
import { createStylesHook } from '../../styles/theme';
import { FLOATING_SHADOW, radii, spacing } from '../../styles/tokens';

interface Props extends ViewProps {
  /** Replaces the border with a shadow, for use over the map or the island. */
  isFloating?: boolean;
}

export function Card({ isFloating = false, style, ...viewProps }: Props) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.card,
        isFloating ? styles.floating : styles.outlined,
        style,
      ]}
      {...viewProps}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  outlined: { borderWidth: 1, borderColor: colors.border },
  floating: { boxShadow: FLOATING_SHADOW },
}));
