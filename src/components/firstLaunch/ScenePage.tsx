import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';

const MIN_REGULAR_FRAME_HEIGHT = 640;

interface Props extends PropsWithChildren {
  scene: ReactNode;
  title: string;
}

/** An illustration that takes the height left by the title and `children`. */
export function ScenePage({ scene, title, children }: Props) {
  const isCompact = useSafeAreaFrame().height < MIN_REGULAR_FRAME_HEIGHT;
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
