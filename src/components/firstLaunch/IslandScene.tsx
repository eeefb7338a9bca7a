import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { IslandPortrait } from '../art/IslandPortrait';
import { RayIcon } from '../common/RayIcon';
import { SceneFrame } from './SceneFrame';
import { CloudShape, SCENE_SIZE } from './sceneParts';

const ISLAND_WIDTH = 224;

const RAYS = [
  { top: 14, left: 262, size: 30 },
  { top: 54, left: 290, size: 16 },
  { top: 4, left: 238, size: 13 },
  { top: 96, left: 10, size: 22 },
  { top: 276, left: 276, size: 15 },
];

/** The planted island with its fox, among clouds and rays. */
export function IslandScene() {
  return (
    <SceneFrame sky="fresh">
      <Svg
        width={SCENE_SIZE}
        height={SCENE_SIZE}
        style={StyleSheet.absoluteFill}
      >
        <CloudShape x={44} y={36} />
        <CloudShape x={282} y={216} scale={0.85} />
        <CloudShape x={58} y={288} scale={1.2} />
      </Svg>
      <View style={styles.island}>
        <IslandPortrait width={ISLAND_WIDTH} />
      </View>
      {RAYS.map(({ size, ...position }, index) => (
        <View key={index} style={[styles.ray, position]}>
          <RayIcon size={size} />
        </View>
      ))}
    </SceneFrame>
  );
}

const styles = StyleSheet.create({
  island: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  ray: { position: 'absolute' },
});
