import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useControllers } from '../../hooks/useControllers';
import { useLayoutHeight } from '../../hooks/useLayoutHeight';
import { useShadowLayer } from '../../hooks/useShadowLayer';
import type {
  BaseMapStatus,
  CameraTarget,
  MapPadding,
  MapRendererProps,
} from '../../services/MapRenderer';
import { createStylesHook, useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { createMarkers, type MarkerPositions } from './MapMarkers';
import { useCameraCommand } from './useCameraCommand';
import { useMapOverlays, type RouteContent } from './useMapOverlays';

/** Height of the attribution above its inset, with its margin. */
export const ATTRIBUTION_HEIGHT = 28;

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
  /** Height of an opaque sheet along the bottom edge. No shadows are built behind it. */
  coveredHeight?: number;
}

/** The map behind a screen, with live shadows while that screen is focused. */
export function SunMap({
  cameraTarget,
  padding,
  attributionInset = padding.bottom,
  coveredHeight = 0,
  onUserMove,
  onLongPress,
  onStatusChange,
  ...content
}: Props) {
  const { t } = useTranslation();
  const { MapRenderer } = useControllers();
  const { colorScheme } = useTheme();
  const styles = useStyles();
  const [baseMapStatus, setBaseMapStatus] = useState<BaseMapStatus>('ready');
  const [height, handleLayout] = useLayoutHeight(Infinity);
  // The map shows beside the sheet's rounded corners.
  const hiddenFraction = Math.max(coveredHeight - radii.sheet, 0) / height;
  const { shadowContent, setViewport } = useShadowLayer(hiddenFraction);
  const { camera, releaseCamera } = useCameraCommand(cameraTarget, padding);
  const overlays = useMapOverlays(shadowContent, content);
  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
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
        onStatusChange={status => {
          setBaseMapStatus(status);
          onStatusChange?.(status);
        }}
      />
      {baseMapStatus !== 'ready' && (
        <AppText
          variant="footnote"
          color="foregroundMuted"
          style={[styles.credit, { bottom: attributionInset + spacing.xs }]}
        >
          {t('map.dataCredit')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  credit: {
    position: 'absolute',
    left: spacing.lg,
    maxWidth: '70%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.small,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
