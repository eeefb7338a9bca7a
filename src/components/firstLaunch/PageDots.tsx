import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';

interface Props {
  pageIndex: number;
  pageCount: number;
}

export function PageDots({ pageIndex, pageCount }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('firstLaunch.cardPosition', {
        number: pageIndex + 1,
        total: pageCount,
      })}
      style={styles.dots}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index === pageIndex && styles.currentDot]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  dots: { flexDirection: 'row', alignSelf: 'center', gap: spacing.sm },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.foregroundMuted,
    opacity: 0.35,
  },
  currentDot: { width: 24, backgroundColor: colors.primary, opacity: 1 },
}));
