import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { LatLon } from '../../lib/geo/coordinates';
import type { MapMarker } from '../../services/MapRenderer';
import { createStylesHook, useTheme } from '../../styles/theme';
import { radii } from '../../styles/tokens';

export const PIN_HEIGHT = 40;
const PIN_PATH =
  'M16 38.5C12 32 2.5 24.5 2.5 15a13.5 13.5 0 0 1 27 0C29.5 24.5 20 32 16 38.5Z';
const HALO_SIZE = 44;

export interface MarkerPositions {
  /** A start that the walker picked. */
  start?: LatLon | null;
  destination?: LatLon | null;
  /** The walker's position. */
  position?: LatLon | null;
}

function StartDot() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.markers.start')}
      style={[styles.dot, styles.startDot]}
    />
  );
}

function DestinationPin() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={t('map.markers.destination')}>
      <Svg width={32} height={PIN_HEIGHT}>
        <Path
          d={PIN_PATH}
          fill={colors.foreground}
          stroke={colors.surface}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={16} cy={15} r={5} fill={colors.surface} />
      </Svg>
    </View>
  );
}

function PositionDot() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.markers.position')}
      style={styles.position}
    >
      <View style={styles.halo} />
      <View style={[styles.dot, styles.positionDot]} />
    </View>
  );
}

/** From the bottom. */
const MARKERS = [
  { id: 'start', anchor: 'center', view: <StartDot /> },
  { id: 'destination', anchor: 'bottom', view: <DestinationPin /> },
  { id: 'position', anchor: 'center', view: <PositionDot /> },
] as const;

export function createMarkers(positions: MarkerPositions): MapMarker[] {
  return MARKERS.flatMap(marker => {
    const position = positions[marker.id];
    return position ? [{ ...marker, position }] : [];
  });
}

const useStyles = createStylesHook(colors => ({
  position: {
    width: HALO_SIZE,
    height: HALO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {
    position: 'absolute',
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    opacity: 0.2,
  },
  dot: {
    width: 21,
    height: 21,
    borderRadius: radii.pill,
    boxShadow: '0 1px 4px rgba(18, 21, 42, 0.35)',
  },
  positionDot: {
    borderWidth: 3,
    borderColor: '#FFFFFF',
    backgroundColor: colors.primary,
  },
  startDot: {
    borderWidth: 5,
    borderColor: colors.foreground,
    backgroundColor: colors.surface,
  },
}));
