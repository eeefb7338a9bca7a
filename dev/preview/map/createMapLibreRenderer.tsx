import { EMPTY_SHAPE } from '../../../src/components/map/overlayShapes';
import type { MapRenderer } from '../../../src/services/MapRenderer';
import type { FakeEnvironment } from '../../fakes/createFakeServices';
import { useSimulatedBaseMapStatus } from '../../fakes/fakeMapRenderer';
import { createBaseMapFeatures } from './baseMapFeatures';
import './map.css';
import { BaseMap, MarkerView, Overlay } from './MapLibreChildren';
import { useMapLibreMap } from './useMapLibreMap';

/** Creates the preview's renderer, which draws its base map from `city`. */
export function createMapLibreRenderer({
  city,
  network,
}: FakeEnvironment): MapRenderer {
  const cityFeatures = createBaseMapFeatures(city.elements);

  return function MapLibreRenderer(props) {
    const { colorScheme, overlays, markers, attributionInset } = props;
    const { containerRef, map } = useMapLibreMap(props);
    const status = useSimulatedBaseMapStatus(network, props);
    const features = status === 'ready' ? cityFeatures : EMPTY_SHAPE;
    return (
      <div className="map">
        <div ref={containerRef} className="map-canvas" />
        <small className="map-attribution" style={{ bottom: attributionInset }}>
          © OpenStreetMap · MapLibre
        </small>
        {map && (
          <>
            <BaseMap map={map} features={features} colorScheme={colorScheme} />
            {overlays.map(overlay => (
              <Overlay key={overlay.id} map={map} overlay={overlay} />
            ))}
            {markers.map(marker => (
              <MarkerView key={marker.id} map={map} marker={marker} />
            ))}
          </>
        )}
      </div>
    );
  };
}
