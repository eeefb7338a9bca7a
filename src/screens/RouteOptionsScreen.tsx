import { usePreventRemove } from '@react-navigation/native';
import Pointer from 'lucide-react-native/icons/pointer';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { STATUS_PILL_HEIGHT, StatusPill } from '../components/map/StatusPill';
import { DepartureSlider } from '../components/routes/DepartureSlider';
import { DirectionsList } from '../components/routes/DirectionsList';
import { RouteMainButton } from '../components/routes/RouteMainButton';
import { RouteMap } from '../components/routes/RouteMap';
import { RouteSheet } from '../components/routes/RouteSheet';
import { RouteSheetContent } from '../components/routes/RouteSheetContent';
import { RouteSheetTitle } from '../components/routes/RouteSheetTitle';
import {
  RouteTopControls,
  TOP_CONTROLS_HEIGHT,
} from '../components/routes/RouteTopControls';
import { useSheetLayout } from '../components/routes/useSheetLayout';
import { getSelectedRoute } from '../controllers/routes/routePlannerState';
import { useControllers } from '../hooks/useControllers';
import type { LatLon } from '../lib/geo/coordinates';
import type { StackScreenProps } from '../navigation/routes';

type Mode = 'compare' | 'directions' | 'pickStart';

export function RouteOptionsScreen({
  navigation,
}: StackScreenProps<'RouteOptions'>) {
  const { t } = useTranslation();
  const { routePlanner, shadowLayer } = useControllers();
  const isZoomedOut = useStore(
    shadowLayer.store,
    state => state.status === 'zoomedOut',
  );
  const [mode, setMode] = useState<Mode>('compare');
  const { destination, hasRoutes, hasCards, needsStart, steps } = useStore(
    routePlanner.store,
    useShallow(plan => ({
      destination: plan.destination,
      hasRoutes: plan.routes.length > 0,
      hasCards: plan.routes.length > 0 || plan.status === 'loading',
      needsStart: plan.status === 'needsStart' || plan.status === 'locating',
      steps: mode === 'directions' ? getSelectedRoute(plan)?.steps : undefined,
    })),
  );
  const topInset = useSafeAreaInsets().top + TOP_CONTROLS_HEIGHT;
  const sheet = useSheetLayout({
    topInset,
    isCollapsible: hasCards,
  });
  const isPickingStart = mode === 'pickStart' || needsStart;

  useEffect(() => routePlanner.clear, [routePlanner]);
  usePreventRemove(mode !== 'compare', () => setMode('compare'));

  function openSearch(target: 'destination' | 'start'): void {
    setMode('compare');
    navigation.navigate('Search', { target });
  }

  function dropPin(position: LatLon): void {
    setMode('compare');
    if (isPickingStart) {
      routePlanner.dropStartPin(position, t('map.droppedPin'));
    } else {
      routePlanner.dropPin(position, t('map.droppedPin'));
    }
  }

  function showDirections(): void {
    setMode('directions');
    sheet.setIsCollapsed(false);
  }

  if (destination === null) {
    return null;
  }
  return (
    <View style={styles.screen}>
      <RouteMap
        destination={destination.position}
        topInset={topInset + (isZoomedOut ? STATUS_PILL_HEIGHT : 0)}
        sheet={sheet}
        onLongPress={dropPin}
      />
      <RouteTopControls onBack={navigation.goBack}>
        {isPickingStart && (
          <StatusPill icon={Pointer} label={t('routes.from.hint')} />
        )}
        {isZoomedOut && !isPickingStart && (
          <StatusPill icon={ZoomIn} label={t('map.status.zoomedOut')} />
        )}
      </RouteTopControls>
      <RouteSheet
        layout={sheet}
        header={
          <RouteSheetTitle
            destination={destination}
            showsWeather={hasRoutes && !steps && !sheet.isCollapsed}
          />
        }
        footer={
          <>
            {hasCards && !steps && <DepartureSlider />}
            <RouteMainButton
              isShowingDirections={steps !== undefined}
              onShowDirections={showDirections}
              onHideDirections={() => setMode('compare')}
              onSearchDestination={() => openSearch('destination')}
              onClose={navigation.goBack}
            />
          </>
        }
      >
        {steps ? (
          <DirectionsList steps={steps} />
        ) : (
          <RouteSheetContent
            sheet={sheet}
            onSearchStart={() => openSearch('start')}
            onPickStartOnMap={() => setMode('pickStart')}
          />
        )}
      </RouteSheet>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
