import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { DoubleTapGuard } from '../components/common/DoubleTapGuard';
import { BlockerNotice } from '../components/walk/BlockerNotice';
import { ExposureChip } from '../components/walk/ExposureChip';
import { GuidanceBanner } from '../components/walk/GuidanceBanner';
import { InterruptedWalkDialog } from '../components/walk/InterruptedWalkDialog';
import { WalkMap } from '../components/walk/WalkMap';
import { WalkPanel } from '../components/walk/WalkPanel';
import { WalkPrompt } from '../components/walk/WalkPrompt';
import { useControllers } from '../hooks/useControllers';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { useLayoutHeight } from '../hooks/useLayoutHeight';
import { useEarningBlocker, useWalkPrompt } from '../hooks/useWalkMessages';
import type { StackScreenProps } from '../navigation/routes';
import { spacing } from '../styles/tokens';

export function ActiveWalkScreen({
  navigation,
}: StackScreenProps<'ActiveWalk'>) {
  const insets = useSafeAreaInsets();
  const isCompact = useIsShortScreen();
  const { walkTracker } = useControllers();
  const walk = useStore(walkTracker.store, state => state.walk);
  const blocker = useEarningBlocker(walk);
  const prompt = useWalkPrompt(walk);
  const [topHeight, handleTopLayout] = useLayoutHeight(0);
  const [bottomHeight, handleBottomLayout] = useLayoutHeight(0);
  if (walk === null) {
    // useWalkNavigation replaces this screen with the summary.
    return null;
  }
  const leaveScreen = () => navigation.popTo('Tabs', { screen: 'Map' });
  // Above a prompt, a short screen has room for one card.
  const isCrowded = isCompact && prompt !== null;
  const isEarning = walk.phase === 'tracking' && blocker === null;

  return (
    <View style={styles.screen}>
      <WalkMap walk={walk} topInset={topHeight} bottomInset={bottomHeight} />
      <View
        style={[styles.top, { paddingTop: insets.top + spacing.sm }]}
        onLayout={handleTopLayout}
      >
        {!(isCrowded && blocker) && (
          <GuidanceBanner walk={walk} isCompact={isCompact} />
        )}
        {blocker && <BlockerNotice blocker={blocker} />}
        {isEarning && !isCrowded && walk.lastPoint && (
          <ExposureChip point={walk.lastPoint} guidance={walk.guidance} />
        )}
      </View>
      <View style={styles.bottom} onLayout={handleBottomLayout}>
        {prompt && <WalkPrompt prompt={prompt} />}
        <WalkPanel walk={walk} isCompact={isCompact} onLeave={leaveScreen} />
      </View>
      {walk.phase === 'interrupted' ? (
        <InterruptedWalkDialog walk={walk} onLeave={leaveScreen} />
      ) : (
        // A double tap on Resume must not move the map below the dialog.
        <DoubleTapGuard />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  top: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  bottom: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'box-none',
  },
});
