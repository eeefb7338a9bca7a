import { Circle, Group, Oval, RoundedRect } from '@shopify/react-native-skia';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { WHITE } from '../../lib/art/colors';
import { LIGHT_POINTS, WATERFALLS } from '../../lib/art/island/islandDrawing';
import type {
  IslandPalette,
  SkyPhase,
} from '../../lib/art/island/islandPalettes';
import { LAMP_COLOR } from '../../lib/art/island/scenery';
import { scatterPoints, type Point } from '../../lib/art/paths';
import { Glow } from './Glow';
import { getWave } from './motion';

const FLYER_POINTS = scatterPoints([160, 140], 9, 150, 160);
const BUTTERFLY_COUNT = 3;
const STREAK_OFFSETS = [-5, 0, 5];
const STREAK_LENGTH = 9;
const STREAK_SPEED = 46;

interface TimeProps {
  timeS: SharedValue<number>;
}

function WaterStreak({
  waterfall,
  offsetX,
  timeS,
}: TimeProps & { waterfall: (typeof WATERFALLS)[number]; offsetX: number }) {
  const { x, topY, bottomY } = waterfall;
  const dropHeight = bottomY - topY - STREAK_LENGTH;
  const y = useDerivedValue(
    () =>
      topY + ((timeS.value * STREAK_SPEED + (offsetX + 6) * 8.5) % dropHeight),
  );
  return (
    <RoundedRect
      x={x + offsetX}
      y={y}
      width={1.3}
      height={STREAK_LENGTH}
      r={1}
      color={WHITE}
      opacity={0.55}
    />
  );
}

function useWanderTransform([x, y]: Point, timeS: SharedValue<number>) {
  return useDerivedValue(() => [
    { translateX: x + 26 * getWave(timeS.value, 17, y) },
    { translateY: y + 12 * getWave(timeS.value, 7, x) },
  ]);
}

function Firefly({ point, timeS }: TimeProps & { point: Point }) {
  const transform = useWanderTransform(point, timeS);
  const opacity = useDerivedValue(
    () => 0.7 + 0.3 * getWave(timeS.value, 2.3, point[0]),
  );
  return (
    <Group transform={transform} opacity={opacity}>
      <Glow radius={8} color={LAMP_COLOR} opacity={0.6} />
      <Circle cx={0} cy={0} r={1.4} color={LAMP_COLOR} />
    </Group>
  );
}

function Butterfly({
  point,
  color,
  timeS,
}: TimeProps & { point: Point; color: string }) {
  const transform = useWanderTransform(point, timeS);
  const wingTransform = useDerivedValue(() => [
    { rotate: 0.4 },
    { scaleX: 0.65 + 0.35 * getWave(timeS.value, 0.34, 0.25) },
  ]);
  return (
    <Group transform={transform}>
      <Group transform={wingTransform} color={color}>
        <Oval x={-5} y={-4} width={5} height={5} />
        <Oval x={0} y={-4} width={5} height={5} />
        <Oval x={-3.6} y={0} width={3.6} height={3.6} />
        <Oval x={0} y={0} width={3.6} height={3.6} />
        <Oval x={-0.6} y={-3} width={1.2} height={6} color="#5A3B2B" />
      </Group>
    </Group>
  );
}

/** Falling water, with butterflies by day, and lamps and fireflies from dusk. */
export function Ambience({
  palette,
  phase,
  timeS,
}: TimeProps & { palette: IslandPalette; phase: SkyPhase }) {
  return (
    <>
      {WATERFALLS.flatMap(waterfall =>
        STREAK_OFFSETS.map(offsetX => (
          <WaterStreak
            key={`${waterfall.topY} ${offsetX}`}
            waterfall={waterfall}
            offsetX={offsetX}
            timeS={timeS}
          />
        )),
      )}
      {phase === 'day' ? (
        FLYER_POINTS.slice(-BUTTERFLY_COUNT).map((point, index) => (
          <Butterfly
            key={index}
            point={point}
            color={palette.speckles[index % 2]}
            timeS={timeS}
          />
        ))
      ) : (
        <>
          {LIGHT_POINTS.map(([x, y]) => (
            <Group key={x}>
              <Glow x={x} y={y} radius={30} color={LAMP_COLOR} opacity={0.55} />
              <Circle cx={x} cy={y} r={3.5} color={LAMP_COLOR} />
            </Group>
          ))}
          {FLYER_POINTS.map((point, index) => (
            <Firefly key={index} point={point} timeS={timeS} />
          ))}
        </>
      )}
    </>
  );
}
