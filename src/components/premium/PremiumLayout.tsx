import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { PremiumHero } from './PremiumHero';

interface Props extends PropsWithChildren {
  heading: 'offer' | 'purchased' | 'subscribed';
  /** Stays in view below the scrolling content. */
  footer: ReactNode;
  onClose(): void;
}

export function PremiumLayout({ heading, footer, onClose, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const title = t(`premium.heading.${heading}.title`);
  useAnnouncement(heading === 'purchased' ? title : null);
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <PremiumHero mood={heading === 'offer' ? 'calm' : 'bouncy'} />
        <View style={styles.heading}>
          {heading === 'offer' && (
            <AppText variant="captionStrong" color="primary" isCentered>
              {t('premium.title')}
            </AppText>
          )}
          <AppText role="heading" variant="number" isCentered>
            {title}
          </AppText>
          <AppText color="foregroundMuted" isCentered>
            {t(`premium.heading.${heading}.body`)}
          </AppText>
        </View>
        {children}
      </ScrollView>
      <View
        style={[
          styles.footer,
          { paddingBottom: Math.max(insets.bottom, spacing.md) },
        ]}
      >
        {footer}
      </View>
      <IconButton
        icon={X}
        label={t('common.close')}
        isFloating
        onPress={onClose}
        style={[styles.close, { top: insets.top + spacing.md }]}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  heading: { gap: 2 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  close: { position: 'absolute', right: spacing.xl },
}));
