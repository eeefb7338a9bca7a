import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaView, useSafeAreaFrame } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IslandScene } from './IslandScene';
import { PageDots } from './PageDots';
import { RouteChoiceScene } from './RouteChoiceScene';
import { ScenePage } from './ScenePage';
import { SunnyStreetScene } from './SunnyStreetScene';

const CARDS = [
  { id: 'sun', scene: <SunnyStreetScene /> },
  { id: 'routes', scene: <RouteChoiceScene /> },
  { id: 'island', scene: <IslandScene /> },
] as const;

/** Three swipeable cards that explain the app. */
export function IntroductionCards({ onFinish }: { onFinish(): void }) {
  const { t } = useTranslation();
  const { width } = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ScrollView>(null);
  const [cardIndex, setCardIndex] = useState(0);
  const isLastCard = cardIndex === CARDS.length - 1;

  function trackCard({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const index = Math.round(nativeEvent.contentOffset.x / width);
    setCardIndex(Math.min(Math.max(index, 0), CARDS.length - 1));
  }

  function showNextCard(): void {
    pagerRef.current?.scrollTo({
      x: (cardIndex + 1) * width,
      animated: !isMotionReduced,
    });
  }

  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.header}>
        <AppText variant="bodyStrong">{t('common.appName')}</AppText>
        {!isLastCard && (
          <Button
            variant="text"
            label={t('firstLaunch.skip')}
            style={styles.skip}
            onPress={onFinish}
          />
        )}
      </View>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={trackCard}
      >
        {CARDS.map(({ id, scene }, index) => (
          <View
            key={id}
            aria-hidden={index !== cardIndex}
            style={[styles.card, { width }]}
          >
            <ScenePage scene={scene} title={t(`firstLaunch.cards.${id}.title`)}>
              <AppText color="foregroundMuted" isCentered>
                {t(`firstLaunch.cards.${id}.body`)}
              </AppText>
            </ScenePage>
          </View>
        ))}
      </ScrollView>
      <View style={styles.footer}>
        <PageDots pageIndex={cardIndex} pageCount={CARDS.length} />
        <Button
          label={t(isLastCard ? 'firstLaunch.getStarted' : 'firstLaunch.next')}
          onPress={isLastCard ? onFinish : showNextCard}
        />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: MIN_TOUCH_SIZE + spacing.sm,
    paddingLeft: spacing.xl,
    paddingRight: spacing.lg,
  },
  skip: { paddingHorizontal: spacing.sm },
  card: { height: '100%' },
  footer: { gap: spacing.lg, padding: spacing.lg },
});
