import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useTranslation } from 'react-i18next';
import { createStylesHook, useTheme } from '../../styles/theme';
import { FLOATING_SHADOW, radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { ATTRIBUTION_HEIGHT } from './SunMap';

interface Props {
  cityName: string;
  onPress(): void;
}

export function CityButton({ cityName, onPress }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('map.changeCity', { cityName })}
      onPress={() => onPress()}
      style={styles.button}
    >
      <MapPinned size={18} color={colors.primary} />
      <AppText variant="captionStrong" numberOfLines={1} style={styles.name}>
        {cityName}
      </AppText>
      <ChevronDown size={16} color={colors.foregroundMuted} />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '70%',
    marginBottom: ATTRIBUTION_HEIGHT - spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  name: { flexShrink: 1 },
}));
