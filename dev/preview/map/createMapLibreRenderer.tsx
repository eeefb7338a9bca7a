import type { FeatureCollection } from 'geojson';
import { PlainMapRenderer } from '../../../src/adapters/map/PlainMapRenderer';
import type {
  MapRenderer,
  MapRendererProps,
} from '../../../src/services/MapRenderer';
import type { FakeEnvironment } from '../../fakes/createFakeServices';
import { useSimulatedBaseMapStatus } from '../../fakes/fakeMapRenderer';
import { createBaseMapFeatures } from './baseMapFeatures';
import './map.css';
import { BaseMap, MarkerView, Overlay } from './MapLibreChildren';
import { useMapLibreMap } from './useMapLibreMap';

function MapLibreView({
  features,
  ...props
}: MapRendererProps & { features: FeatureCollection }) {
  const { colorScheme, overlays, markers, attributionInset } = props;
  const { containerRef, map } = useMapLibreMap(props);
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
}

/**
 * Creates the preview's renderer, which draws its base map from `city`. While the
 * network fails 'baseMap', it shows the plain renderer that a phone falls back to.
 */
export function createMapLibreRenderer({
  city,
  network,
}: FakeEnvironment): MapRenderer {
  const features = createBaseMapFeatures(city.elements);
  return function MapLibreRenderer(props) {
    return useSimulatedBaseMapStatus(network, props) === 'ready' ? (
      <MapLibreView {...props} features={features} />
    ) : (
      <PlainMapRenderer {...props} onStatusChange={undefined} />
    );
  };
}
