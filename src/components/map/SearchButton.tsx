import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook, useTheme } from '../../styles/theme';
import { FLOATING_SHADOW, radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

/** Looks like a search field. The Search screen has the real one. */
export function SearchButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('map.search')}
      onPress={() => onPress()}
      style={styles.field}
    >
      <Search size={22} color={colors.primary} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{t('map.search')}</AppText>
        <AppText variant="footnote" color="foregroundMuted" numberOfLines={1}>
          {t('map.searchHint')}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flex: 1 },
}));
