import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { WalletBadge } from '../components/common/WalletBadge';
import { HomeMap } from '../components/map/HomeMap';
import { MapGoalSwitch } from '../components/map/MapGoalSwitch';
import { NoPositionPanel } from '../components/map/NoPositionPanel';
import { SearchButton } from '../components/map/SearchButton';
import { WalkInProgressBanner } from '../components/walk/WalkInProgressBanner';
import { useControllers } from '../hooks/useControllers';
import { useLayoutHeight } from '../hooks/useLayoutHeight';
import { useWalkerLocation } from '../hooks/useWalkerLocation';
import type { LatLon } from '../lib/geo/coordinates';
import type { TabScreenProps } from '../navigation/routes';
import { spacing } from '../styles/tokens';

const TYPICAL_CONTROLS_HEIGHT = 136;

export function MapScreen({ navigation }: TabScreenProps<'Map'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { routePlanner, settings } = useControllers();
  const city = useStore(settings.store, state => state.city);
  const { isGranted, position } = useWalkerLocation();
  const [controlsHeight, handleControlsLayout] = useLayoutHeight(
    insets.top + TYPICAL_CONTROLS_HEIGHT,
  );
  const center = position ?? city?.position;

  function openCitySearch(): void {
    navigation.navigate('Search', { target: 'city' });
  }

  function planToPin(pinPosition: LatLon): void {
    routePlanner.dropPin(pinPosition, t('map.droppedPin'));
    navigation.navigate('RouteOptions');
  }

  return (
    <View style={styles.screen}>
      <View
        style={[styles.controls, { paddingTop: insets.top + spacing.sm }]}
        onLayout={handleControlsLayout}
      >
        <SearchButton
          onPress={() =>
            navigation.navigate('Search', { target: 'destination' })
          }
        />
        <View style={styles.row}>
          <MapGoalSwitch />
          <WalletBadge />
        </View>
        <WalkInProgressBanner />
      </View>
      {center ? (
        <HomeMap
          center={center}
          cityName={city?.name}
          topInset={controlsHeight}
          onChangeCity={openCitySearch}
          onLongPress={planToPin}
        />
      ) : (
        <NoPositionPanel isLocating={isGranted} onChooseCity={openCitySearch} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: {
    zIndex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    pointerEvents: 'box-none',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
