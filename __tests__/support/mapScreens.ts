import { screen, waitFor } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import type { ScenarioName } from '../../dev/scenarios/arrangeScenarios';
import { generateSyntheticCity } from '../../dev/syntheticCity/generateSyntheticCity';
import type { OverlayId } from '../../src/components/map/overlayLayers';
import type {
  MapOverlay,
  MapRendererProps,
} from '../../src/services/MapRenderer';
import { renderApp } from './renderApp';
import { createTestServices } from './testServices';

const city = generateSyntheticCity();

export function waitForShadows(): Promise<void> {
  return waitFor(
    () => expect(screen.queryByText('Loading shadows…')).not.toBeOnTheScreen(),
    { timeout: 20_000 },
  );
}

/** Renders the app in the synthetic city, and resolves once its tiles are loaded. */
export async function renderMapTab(
  ...scenarios: ScenarioName[]
): Promise<FakeServices> {
  const services = await createTestServices({ city, scenarios });
  await renderApp(services);
  await waitForShadows();
  return services;
}

/** `stackIndex` counts the mounted maps from the Map tab's. The default is the top one. */
export function getMapProps(
  { MapRenderer }: FakeServices,
  stackIndex = -1,
): MapRendererProps {
  return screen.UNSAFE_getAllByType(MapRenderer).at(stackIndex)!
    .props as MapRendererProps;
}

export function getOverlay(
  services: FakeServices,
  id: OverlayId,
  stackIndex?: number,
): MapOverlay {
  const { overlays } = getMapProps(services, stackIndex);
  return overlays.find(overlay => overlay.id === id)!;
}
