import { StyleSheet, View } from 'react-native';
import { useControllers } from '../../hooks/useControllers';
import { useShadowLayer } from '../../hooks/useShadowLayer';
import type {
  CameraTarget,
  MapPadding,
  MapRendererProps,
} from '../../services/MapRenderer';
import { useTheme } from '../../styles/theme';
import { createMarkers, type MarkerPositions } from './MapMarkers';
import { useCameraCommand } from './useCameraCommand';
import { useMapOverlays, type RouteContent } from './useMapOverlays';

interface Props
  extends RouteContent,
    MarkerPositions,
    Pick<MapRendererProps, 'onUserMove' | 'onLongPress' | 'onStatusChange'> {
  /** The camera moves once for each new object. */
  cameraTarget: CameraTarget;
  /** What the screen's controls cover. The target is placed in the rest. */
  padding: MapPadding;
  /** Defaults to `padding.bottom`. */
  attributionInset?: number;
}

/** The map behind a screen, with live shadows while that screen is focused. */
export function SunMap({
  cameraTarget,
  padding,
  attributionInset = padding.bottom,
  onUserMove,
  onLongPress,
  onStatusChange,
  ...content
}: Props) {
  const { MapRenderer } = useControllers();
  const { colorScheme } = useTheme();
  const { shadowContent, setViewport } = useShadowLayer();
  const { camera, releaseCamera } = useCameraCommand(cameraTarget, padding);
  const overlays = useMapOverlays(shadowContent, content);
  return (
    <View style={StyleSheet.absoluteFill}>
      <MapRenderer
        colorScheme={colorScheme}
        camera={camera}
        overlays={overlays}
        markers={createMarkers(content)}
        attributionInset={attributionInset}
        onViewportChange={setViewport}
        onUserMove={() => {
          releaseCamera();
          onUserMove?.();
        }}
        onLongPress={onLongPress}
        onStatusChange={onStatusChange}
      />
    </View>
  );
}
