import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  title: string;
  onBack?(): void;
  accessory?: ReactNode;
}

/** A screen's title row, padded to clear the status bar. */
export function ScreenHeader({ title, onBack, accessory }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // Between a back button and an accessory, a small phone has no room for the large title.
  const isCompact = useIsShortScreen() && onBack !== undefined;
  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      {onBack && (
        <IconButton
          icon={ArrowLeft}
          label={t('common.back')}
          onPress={onBack}
          style={styles.back}
        />
      )}
      <AppText
        role="heading"
        variant={isCompact ? 'heading' : 'title'}
        style={styles.title}
      >
        {title}
      </AppText>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE + 2 * spacing.md,
    paddingHorizontal: spacing.lg,
  },
  back: { marginLeft: -spacing.sm },
  title: { flex: 1 },
});
