import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFollowCamera } from '../../hooks/useFollowCamera';
import { useLayoutHeight } from '../../hooks/useLayoutHeight';
import { useWalkerLocation } from '../../hooks/useWalkerLocation';
import type { LatLon } from '../../lib/geo/coordinates';
import type { BaseMapStatus } from '../../services/MapRenderer';
import { spacing } from '../../styles/tokens';
import { IconButton } from '../common/IconButton';
import { CityButton } from './CityButton';
import { LocationNotice } from './LocationNotice';
import { MapStatus } from './MapStatus';
import { SunMap } from './SunMap';
import { SunStatusCard } from './SunStatusCard';

const FOLLOW_OPTIONS = { zoom: 15.8, minMoveM: 40 };
const TYPICAL_CARD_HEIGHT = 82;

interface Props {
  /** The walker's position, or else the chosen city. */
  center: LatLon;
  cityName?: string;
  /** Height of the controls that cover the top of the map. */
  topInset: number;
  onChangeCity(): void;
  onLongPress(position: LatLon): void;
}

/** The Map tab's map, with everything that floats below the search field. */
export function HomeMap({
  center,
  cityName,
  topInset,
  onChangeCity,
  onLongPress,
}: Props) {
  const { t } = useTranslation();
  const { access, isAccurate, position } = useWalkerLocation();
  const { cameraTarget, isFollowing, stopFollowing, recenter } =
    useFollowCamera(center, FOLLOW_OPTIONS);
  const [baseMapStatus, setBaseMapStatus] = useState<BaseMapStatus>('ready');
  const [cardHeight, handleCardLayout] = useLayoutHeight(TYPICAL_CARD_HEIGHT);

  function changeCity(): void {
    // Following resumes, so that the camera moves to the new city.
    recenter();
    onChangeCity();
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <SunMap
        cameraTarget={cameraTarget}
        padding={{ top: topInset, right: 0, bottom: cardHeight, left: 0 }}
        position={position}
        onUserMove={stopFollowing}
        onLongPress={onLongPress}
        onStatusChange={setBaseMapStatus}
      />
      <View style={[styles.notices, { top: topInset }]}>
        <LocationNotice access={access} />
        <MapStatus baseMapStatus={baseMapStatus} />
      </View>
      <View style={styles.bottom}>
        <View style={styles.buttons}>
          {position === null && cityName !== undefined ? (
            <CityButton cityName={cityName} onPress={changeCity} />
          ) : (
            <IconButton
              isFloating
              icon={isFollowing ? LocateFixed : Locate}
              color="primary"
              label={t('map.recenter')}
              onPress={recenter}
            />
          )}
        </View>
        <View style={styles.card} onLayout={handleCardLayout}>
          <SunStatusCard
            center={center}
            position={isAccurate ? position : null}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notices: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    zIndex: 1,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  bottom: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: 0,
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  buttons: { alignItems: 'flex-end', pointerEvents: 'box-none' },
  card: { paddingBottom: spacing.md },
});
