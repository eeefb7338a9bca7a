import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useControllers } from '../../hooks/useControllers';
import { compareWithShortest } from '../../lib/routing/ranking';
import { isOvercast } from '../../lib/weather/weatherSnapshot';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { WeatherCredit } from '../common/WeatherCredit';
import { RouteOptionCard } from './RouteOptionCard';

const REORDER_TRANSITION = LinearTransition.duration(320);

interface Props {
  /** Moves the selected card to the top, the only position that a collapsed sheet shows. */
  isCollapsed: boolean;
  onTopCardLayout(event: LayoutChangeEvent): void;
}

export function RouteList({ isCollapsed, onTopCardLayout }: Props) {
  const { t } = useTranslation();
  const { currentWeather, goalSwitch, routePlanner } = useControllers();
  const routes = useStore(routePlanner.store, state => state.routes);
  const selectedRouteId = useStore(
    routePlanner.store,
    state => state.selectedRouteId,
  );
  const isLoading = useStore(
    routePlanner.store,
    state => state.status === 'loading',
  );
  const goal = useStore(goalSwitch.store, state => state.goal);
  const weather = useStore(currentWeather.store, state => state.snapshot);
  const shownRoutes = isCollapsed
    ? [
        ...routes.filter(route => route.id === selectedRouteId),
        ...routes.filter(route => route.id !== selectedRouteId),
      ]
    : routes;

  return (
    <View>
      <View
        role="radiogroup"
        aria-label={t('routes.listLabel')}
        aria-busy={isLoading}
        style={styles.cards}
      >
        {shownRoutes.map((route, index) => (
          <Animated.View key={route.id} layout={REORDER_TRANSITION}>
            <RouteOptionCard
              route={route}
              comparison={compareWithShortest(route, routes, goal)}
              goal={goal}
              isOvercast={isOvercast(weather)}
              isSelected={route.id === selectedRouteId}
              onPress={() => routePlanner.selectRoute(route.id)}
            />
            {index === 0 && (
              <View style={styles.measurer} onLayout={onTopCardLayout} />
            )}
          </Animated.View>
        ))}
      </View>
      <AppText
        variant="footnote"
        color="foregroundMuted"
        isCentered
        style={styles.estimate}
      >
        {t('routes.estimate')}
      </AppText>
      {weather !== null && (
        <View style={styles.credit}>
          <WeatherCredit />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
  // Mounts anew in whichever card is on top, so its layout is reported after a reorder.
  measurer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  estimate: { marginTop: spacing.sm },
  // The link's touch target is taller than its line of text.
  credit: { marginTop: -14, marginBottom: -spacing.md },
});
