import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { radii } from '../../styles/tokens';
import { IslandPortrait } from '../art/IslandPortrait';
import { SkyBackdrop } from './SkyBackdrop';

const SCREEN_HEIGHT_FRACTION = { offer: 0.23, celebration: 0.3 };

/** The three premium themes and their pets, sized to leave room for the offer below. */
export function PremiumHero({ isCelebrating }: { isCelebrating: boolean }) {
  const frame = useSafeAreaFrame();
  const height =
    frame.height *
    SCREEN_HEIGHT_FRACTION[isCelebrating ? 'celebration' : 'offer'];
  const mood = isCelebrating ? 'bouncy' : 'calm';
  const sideWidth = height * 0.5;
  return (
    <View style={[styles.hero, { height }]}>
      <SkyBackdrop themeId="blossom" />
      <View style={styles.sideIsland}>
        <IslandPortrait themeId="autumn" width={sideWidth} mood={mood} />
      </View>
      <View style={styles.centerIsland}>
        <IslandPortrait
          themeId="blossom"
          width={height * 0.8}
          petType="cat"
          mood={mood}
        />
      </View>
      <View style={styles.sideIsland}>
        <IslandPortrait
          themeId="aurora"
          width={sideWidth}
          petType="rabbit"
          mood={mood}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sheet,
  },
  centerIsland: { alignSelf: 'flex-start' },
  sideIsland: { alignSelf: 'flex-end' },
});
