import './support/mapboxStub';
import Mapbox, {
  Camera,
  LineLayer,
  MapView,
  ShapeSource,
  SymbolLayer,
} from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { createFakeAppLifecycle } from '../../../dev/fakes/fakeAppLifecycle';
import { createFakeNetwork } from '../../../dev/fakes/fakeNetwork';
import { createMapboxRenderer } from '../../../src/adapters/native/mapbox/createMapboxRenderer';
import { SERVICE_TIMEOUT_MS } from '../../../src/services/callWithTimeout';
import type {
  CameraCommand,
  MapOverlay,
  MapRendererProps,
} from '../../../src/services/MapRenderer';

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 390, height: 844 } } };
const CAMERA: CameraCommand = {
  target: { type: 'center', center: [60, 25], zoom: 16 },
  padding: { top: 0, right: 0, bottom: 0, left: 0 },
  durationMs: 300,
};
const OVERLAY: MapOverlay = {
  id: 'overlay',
  shape: { type: 'FeatureCollection', features: [] },
  layers: [
    {
      id: 'roofs',
      type: 'fill',
      style: { fillColor: '#FFF', fillOpacity: 1, fillOutlineColor: '#EEE' },
    },
    {
      id: 'shadows',
      type: 'fillExtrusion',
      style: {
        fillExtrusionColor: '#000',
        fillExtrusionOpacity: 0.3,
        fillExtrusionHeight: 0.1,
        fillExtrusionVerticalGradient: false,
      },
    },
    {
      id: 'route',
      type: 'line',
      style: {
        lineColor: '#FB2',
        lineWidth: 7,
        lineCap: 'round',
        lineJoin: 'round',
      },
    },
  ],
};

const getMapView = () => screen.UNSAFE_getByType(MapView);

/** MapView mounts its children only after its own layout. */
function layOutMapView(): void {
  fireEvent(getMapView().children[0], 'layout', LAYOUT_EVENT);
}

function startRenderer(overrides: Partial<MapRendererProps> = {}) {
  const connectivity = createFakeNetwork();
  const Renderer = createMapboxRenderer('pk.test', {
    appLifecycle: createFakeAppLifecycle(),
    connectivity,
  });
  const props = {
    colorScheme: 'light' as const,
    camera: CAMERA,
    overlays: [OVERLAY],
    markers: [],
    attributionInset: 200,
    onViewportChange: jest.fn(),
    onStatusChange: jest.fn(),
    onUserMove: jest.fn(),
    onLongPress: jest.fn(),
    ...overrides,
  };
  render(<Renderer {...props} />);
  fireEvent(screen.getByTestId('map-frame'), 'layout', LAYOUT_EVENT);
  const updateProps = (changes: Partial<MapRendererProps>) =>
    screen.rerender(<Renderer {...props} {...changes} />);
  return { ...props, connectivity, updateProps };
}

async function renderMap(overrides: Partial<MapRendererProps> = {}) {
  const map = startRenderer(overrides);
  await act(async () => {});
  layOutMapView();
  return map;
}

function emitLoadingError(error: string): void {
  fireEvent(getMapView(), 'mapLoadingError', { error });
}

function emitCameraChange(isGestureActive: boolean): void {
  fireEvent(getMapView(), 'cameraChanged', {
    properties: { center: [24, 61], zoom: 14 },
    gestures: { isGestureActive },
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
});

describe('start-up', () => {
  test('touches no Mapbox view until the token is set', async () => {
    jest
      .mocked(Mapbox.setAccessToken)
      .mockReturnValueOnce(new Promise(() => {}));

    startRenderer();
    await act(async () => {});

    expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
    expect(Mapbox.setTelemetryEnabled).not.toHaveBeenCalled();
  });

  test('turns telemetry off', async () => {
    await renderMap();

    expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
  });

  test('keeps the attribution above the inset', async () => {
    await renderMap();

    expect(getMapView().props.attributionPosition.bottom).toBeGreaterThan(200);
  });
});

describe('base map', () => {
  test('is ready once the style has loaded', async () => {
    const { onStatusChange } = await renderMap();

    fireEvent(getMapView(), 'didFinishLoadingStyle');

    expect(onStatusChange).toHaveBeenLastCalledWith('ready');
  });

  test.each([
    ['Failed to load style: HTTP status code 401', 'tokenRefused'],
    ['Failed to load tile: HTTP status code 403', 'tokenRefused'],
    ['Unable to resolve host', 'unreachable'],
  ])('reports "%s" as %s', async (error, expectedStatus) => {
    const { onStatusChange } = await renderMap();

    emitLoadingError(error);

    expect(onStatusChange).toHaveBeenLastCalledWith(expectedStatus);
  });

  test('is unreachable when the style times out', async () => {
    const { onStatusChange } = await renderMap();

    act(() => jest.advanceTimersByTime(SERVICE_TIMEOUT_MS));

    expect(onStatusChange).toHaveBeenLastCalledWith('unreachable');
  });

  test('stays when a tile fails after the style has loaded', async () => {
    await renderMap();
    fireEvent(getMapView(), 'didFinishLoadingStyle');

    emitLoadingError('Timeout for tile 10/401/300');

    expect(getMapView().props.styleURL).toContain('light');
  });

  test('draws the overlays on an inline style after a failure', async () => {
    await renderMap();

    emitLoadingError('Unable to resolve host');
    layOutMapView();

    expect(getMapView().props.styleURL).toBeUndefined();
    expect(JSON.parse(getMapView().props.styleJSON).sources).toEqual({});
    expect(
      screen.UNSAFE_getByType(LineLayer).props.belowLayerID,
    ).toBeUndefined();
  });

  test('falls back to the inline style when the style of a new color scheme fails', async () => {
    const map = await renderMap();
    fireEvent(getMapView(), 'didFinishLoadingStyle');

    map.updateProps({ colorScheme: 'dark' });
    emitLoadingError('Unable to resolve host');

    expect(getMapView().props.styleJSON).toBeDefined();
  });

  test('does not count the inline style as ready', async () => {
    const { onStatusChange } = await renderMap();
    emitLoadingError('Unable to resolve host');

    fireEvent(getMapView(), 'didFinishLoadingStyle');

    expect(onStatusChange).toHaveBeenLastCalledWith('unreachable');
  });

  test('loads the real style again on reconnect', async () => {
    const { connectivity } = await renderMap();
    connectivity.setOnline(false);
    emitLoadingError('Unable to resolve host');

    act(() => connectivity.setOnline(true));

    expect(getMapView().props.styleURL).toContain('light');
  });
});

describe('overlays', () => {
  test('lie below a label layer that the map declares itself', async () => {
    await renderMap();

    const { belowLayerID } = screen.UNSAFE_getByType(LineLayer).props;
    expect(screen.UNSAFE_getByType(SymbolLayer).props).toMatchObject({
      id: belowLayerID,
      existing: true,
    });
  });

  test('are not serialised again when another prop changes', async () => {
    const toJSON = jest.fn(() => OVERLAY.shape);
    const shape = { ...OVERLAY.shape, toJSON };
    const map = await renderMap({ overlays: [{ ...OVERLAY, shape }] });
    toJSON.mockClear();

    map.updateProps({ attributionInset: 0 });

    expect(toJSON).not.toHaveBeenCalled();
  });

  test('report the id of a pressed feature', async () => {
    const onPressFeature = jest.fn();
    await renderMap({ overlays: [{ ...OVERLAY, onPressFeature }] });

    screen
      .UNSAFE_getByType(ShapeSource)
      .props.onPress({ features: [{ properties: { id: 'route-2' } }] });

    expect(onPressFeature).toHaveBeenCalledWith('route-2');
  });
});

describe('camera', () => {
  const { updateCameraStop } = NativeModules.RNMBXCameraModule;

  test('reports a long press as latitude and longitude', async () => {
    const { onLongPress } = await renderMap();

    getMapView().props.onLongPress({ geometry: { coordinates: [25, 60] } });

    expect(onLongPress).toHaveBeenCalledWith([60, 25]);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])(
    'isGestureActive %s counts as %i user moves',
    async (isGestureActive, expectedCount) => {
      const { onUserMove } = await renderMap();

      emitCameraChange(isGestureActive);

      expect(onUserMove).toHaveBeenCalledTimes(expectedCount);
    },
  );

  test('reports the viewport when the camera rests', async () => {
    const { onViewportChange } = await renderMap();

    emitCameraChange(true);
    act(() => jest.advanceTimersByTime(1000));

    expect(onViewportChange).toHaveBeenLastCalledWith(
      expect.objectContaining({ zoom: 14 }),
    );
  });

  test('keeps its position when the style is replaced', async () => {
    await renderMap();
    emitCameraChange(true);
    act(() => jest.advanceTimersByTime(1000));

    emitLoadingError('Unable to resolve host');
    layOutMapView();

    const { defaultSettings } = screen.UNSAFE_getByType(Camera.type).props;
    expect(defaultSettings.centerCoordinate).toEqual([
      expect.closeTo(24),
      expect.closeTo(61),
    ]);
  });

  test('applies a new command with equal values', async () => {
    const map = await renderMap();

    await act(async () => map.updateProps({ camera: { ...CAMERA } }));

    expect(updateCameraStop.mock.calls).toEqual([
      [expect.anything(), expect.objectContaining({ zoom: 16, duration: 300 })],
    ]);
  });

  test('does not repeat a command when another prop changes', async () => {
    const map = await renderMap();

    await act(async () => map.updateProps({ attributionInset: 0 }));

    expect(updateCameraStop).not.toHaveBeenCalled();
  });
});
