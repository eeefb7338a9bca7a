import { Canvas, Group } from '@shopify/react-native-skia';
import {
  PixelRatio,
  StyleSheet,
  View,
  type LayoutRectangle,
} from 'react-native';
import { ISLAND_PALETTES } from '../../lib/art/island/islandPalettes';
import type { Sky } from '../../lib/art/island/sky';
import { fitScene } from '../../lib/island/sceneLayout';
import type { SunPosition } from '../../lib/sun/sunPosition';
import { useTheme } from '../../styles/theme';
import { IslandLayer, type IslandContent } from './IslandLayer';
import { SkyLayer } from './SkyLayer';
import { usePlanting } from './usePlanting';
import { useSceneTime } from './useSceneTime';

/** Images are resampled as they move, which blurs them at a lower resolution. */
const MIN_PIXEL_RATIO = 2;

interface Props extends IslandContent {
  sky: Sky;
  sun: SunPosition;
  /** The area between the header and the card, relative to the canvas. */
  stage: LayoutRectangle;
}

/** Fills its parent. Context does not reach a Canvas's children, so it is all read here. */
export function IslandCanvas({ sky, sun, stage, ...content }: Props) {
  const palette = ISLAND_PALETTES[useTheme().id];
  const timeS = useSceneTime();
  const planting = usePlanting();
  const { x, y, scale } = fitScene(stage.width, stage.height);
  return (
    <View aria-hidden style={styles.background}>
      <Canvas style={styles.canvas}>
        <SkyLayer
          sky={sky}
          sun={sun}
          hasAurora={palette.hasAurora}
          stage={stage}
          timeS={timeS}
        />
        <Group
          transform={[
            { translateX: x },
            { translateY: stage.y + y },
            { scale },
          ]}
        >
          <IslandLayer
            {...content}
            palette={palette}
            sky={sky}
            planting={planting}
            pixelsPerUnit={scale * Math.max(PixelRatio.get(), MIN_PIXEL_RATIO)}
            timeS={timeS}
          />
        </Group>
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  canvas: { flex: 1 },
});
