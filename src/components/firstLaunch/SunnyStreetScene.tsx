import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../styles/theme';
import { PetPortrait } from '../art/PetPortrait';
import { ART_COLORS, HOUSE_COLORS } from './artColors';
import { SceneFrame } from './SceneFrame';
import { CloudShape, SCENE_SIZE, SunShape, TreeShape } from './sceneParts';
import { TownHouse, type TownHouseShape } from './TownHouse';

/** The street extends this far beyond the scene, to fill a frame of any shape. */
const BLEED = 220;
const CANVAS_SIZE = SCENE_SIZE + 2 * BLEED;
const GROUND_Y = 232;

const { butter, coral, lilac, mint, rose } = HOUSE_COLORS;

const HOUSES: TownHouseShape[] = [
  { x: -226, width: 66, upperFloorCount: 3, gable: 'bell', colors: mint },
  { x: -160, width: 66, upperFloorCount: 2, gable: 'stepped', colors: butter },
  { x: -94, width: 64, upperFloorCount: 3, gable: 'pointed', colors: rose },
  { x: -30, width: 68, upperFloorCount: 4, gable: 'bell', colors: lilac },
  { x: 38, width: 66, upperFloorCount: 3, gable: 'stepped', colors: coral },
  {
    x: 218,
    width: 66,
    upperFloorCount: 2,
    gable: 'bell',
    colors: mint,
    hasAwning: true,
  },
  { x: 284, width: 66, upperFloorCount: 3, gable: 'pointed', colors: rose },
  { x: 350, width: 66, upperFloorCount: 4, gable: 'stepped', colors: butter },
  { x: 416, width: 64, upperFloorCount: 2, gable: 'pointed', colors: lilac },
  { x: 480, width: 66, upperFloorCount: 3, gable: 'bell', colors: coral },
];

const SKYLINE_PATH =
  'M100 0v-52h18v-14l11-12l11 12v22h26v-30h6l8-36l8 36h6v18h28V0z';
const HEDGE_PATH =
  'M104 0v-10a13 13 0 0 1 24-4a12 12 0 0 1 22 2a14 14 0 0 1 26-2a12 12 0 0 1 22 1a12 12 0 0 1 20 2V0z';
const SHADOWS_PATH = 'M104 0L-130 320H-220V0zM218 0L452 320H540V0z';
const COBBLES_PATH =
  'M128 14h14M182 20h16M92 52h18M224 60h18M66 98h22M150 116h22M232 108h22M104 142h24M196 152h24M20 22h16M48 40h16M-12 62h20M270 20h16M296 46h18M318 84h20';

/** A fox trots down the strip of light between two rows of houses. */
export function SunnyStreetScene() {
  const { colorScheme } = useTheme();
  return (
    <SceneFrame sky="golden">
      <Svg
        width={CANVAS_SIZE}
        height={CANVAS_SIZE}
        viewBox={`${-BLEED} ${-BLEED} ${CANVAS_SIZE} ${CANVAS_SIZE}`}
        style={styles.canvas}
      >
        {[112, 76].map(radius => (
          <Circle
            key={radius}
            cx={166}
            cy={62}
            r={radius}
            fill={ART_COLORS.white}
            opacity={colorScheme === 'dark' ? 0.08 : 0.25}
          />
        ))}
        <SunShape x={166} y={62} />
        <CloudShape x={272} y={30} />
        <CloudShape x={62} y={-8} scale={0.75} />
        <G transform={`translate(0 ${GROUND_Y})`}>
          <Path d={SKYLINE_PATH} fill={ART_COLORS.sun} opacity={0.35} />
          <TreeShape x={122} y={-6} scale={1.25} />
          <TreeShape x={204} y={-6} />
          <Path d={HEDGE_PATH} fill={ART_COLORS.leafLight} />
          {HOUSES.map(house => (
            <TownHouse key={house.x} {...house} />
          ))}
          <Rect
            x={-BLEED}
            width={CANVAS_SIZE}
            height={SCENE_SIZE}
            fill={ART_COLORS.sunlight}
          />
          <Path d={SHADOWS_PATH} fill={lilac.wallDark} />
          <Path
            d={COBBLES_PATH}
            stroke={ART_COLORS.white}
            strokeWidth={4}
            strokeLinecap="round"
            opacity={0.4}
          />
        </G>
      </Svg>
      <View style={styles.fox}>
        <PetPortrait petType="fox" mood="bright" size={132} />
      </View>
    </SceneFrame>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', top: -BLEED, left: -BLEED },
  fox: { position: 'absolute', top: 178, left: 96 },
});
