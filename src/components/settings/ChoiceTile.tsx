import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook, useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const BADGE_ICON_SIZE = 12;

interface Props extends PropsWithChildren {
  name: string;
  isSelected: boolean;
  isLocked: boolean;
  onPress(): void;
}

/** One option of a picker. `children` is its preview, which stays in colour when locked. */
export function ChoiceTile({
  name,
  isSelected,
  isLocked,
  onPress,
  children,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={isLocked ? t('settings.lockedChoice', { name }) : name}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.frame, isSelected && styles.selectedFrame]}>
        <View style={styles.preview}>{children}</View>
      </View>
      <AppText
        variant="footnote"
        color={isSelected ? 'primary' : 'foreground'}
        isCentered
        style={styles.name}
      >
        {name}
      </AppText>
      {isSelected && (
        <View style={[styles.badge, styles.selectedBadge]}>
          <Check
            size={BADGE_ICON_SIZE}
            color={colors.onPrimary}
            strokeWidth={3.5}
          />
        </View>
      )}
      {isLocked && (
        <View style={styles.badge}>
          <Lock
            size={BADGE_ICON_SIZE}
            color={colors.surface}
            strokeWidth={2.5}
          />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: { flex: 1, gap: 2 },
  frame: {
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.card,
  },
  selectedFrame: { borderColor: colors.primary },
  preview: {
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: colors.surfaceMuted,
  },
  name: { marginHorizontal: -spacing.xs },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    padding: spacing.xs,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.foreground,
  },
  selectedBadge: { backgroundColor: colors.primary },
}));
