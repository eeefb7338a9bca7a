import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';

interface Props extends PropsWithChildren {
  scene: ReactNode;
  title: string;
}

/** An illustration that takes the height left by the title and `children`. */
export function ScenePage({ scene, title, children }: Props) {
  const isCompact = useIsShortScreen();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.page}
    >
      {scene}
      <View style={[styles.text, isCompact && styles.compactText]}>
        <AppText
          role="heading"
          variant={isCompact ? 'heading' : 'number'}
          isCentered
        >
          {title}
        </AppText>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: spacing.lg },
  text: {
    gap: spacing.md,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  compactText: {
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: 0,
    paddingHorizontal: 0,
  },
});
