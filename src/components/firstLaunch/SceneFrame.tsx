import { useId, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../styles/theme';
import { radii } from '../../styles/tokens';
import { SKY_COLORS } from './artColors';
import { SCENE_SIZE } from './sceneParts';

/** Beyond this, a scene that Android has rasterised at SCENE_SIZE looks blurred. */
const MAX_SCALE = 1.25;

interface Props extends PropsWithChildren {
  sky: keyof typeof SKY_COLORS;
}

/** Fills the free height with a sky, and fits a scene of SCENE_SIZE into it. */
export function SceneFrame({ sky, children }: Props) {
  const { colorScheme } = useTheme();
  const gradientId = useId().replace(/\W/g, '');
  const [scale, setScale] = useState(0);
  const [topColor, bottomColor] = SKY_COLORS[sky][colorScheme];

  function fitScene({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const side = Math.min(layout.width, layout.height);
    setScale(Math.min(side / SCENE_SIZE, MAX_SCALE));
  }

  return (
    <View aria-hidden style={styles.frame} onLayout={fitScene}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={topColor} />
            <Stop offset="0.75" stopColor={bottomColor} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      {scale > 0 && (
        <View style={[styles.scene, { transform: [{ scale }] }]}>
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    minHeight: 130,
    overflow: 'hidden',
    borderRadius: radii.sheet,
  },
  scene: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    width: SCENE_SIZE,
    height: SCENE_SIZE,
    marginTop: -SCENE_SIZE / 2,
    marginLeft: -SCENE_SIZE / 2,
  },
});
