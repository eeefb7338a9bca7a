import { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../styles/theme';
import { ART_COLORS } from './artColors';

/** Side of the square that every scene is drawn in. */
export const SCENE_SIZE = 320;

const SUN_RAY_ANGLES_DEG = Array.from({ length: 12 }, (_, index) => 30 * index);

interface Placement {
  x: number;
  y: number;
  scale?: number;
}

function toTransform({ x, y, scale = 1 }: Placement): string {
  return `translate(${x} ${y}) scale(${scale})`;
}

export function SunShape(placement: Placement) {
  return (
    <G transform={toTransform(placement)}>
      {SUN_RAY_ANGLES_DEG.map(angleDeg => (
        <Line
          key={angleDeg}
          y1={37}
          y2={angleDeg % 60 === 0 ? 49 : 44}
          stroke={ART_COLORS.sun}
          strokeWidth={5}
          strokeLinecap="round"
          transform={`rotate(${angleDeg})`}
        />
      ))}
      <Circle r={28} fill={ART_COLORS.sun} />
      <Circle cx={-3} cy={-3} r={21} fill={ART_COLORS.sunCore} />
    </G>
  );
}

export function CloudShape(placement: Placement) {
  const { colorScheme } = useTheme();
  return (
    <Path
      d="M-26 10a10 10 0 0 1 1-20a16 16 0 0 1 29-7a13 13 0 0 1 19 8a9.5 9.5 0 0 1 2 19z"
      fill={ART_COLORS.white}
      opacity={colorScheme === 'dark' ? 0.2 : 0.85}
      transform={toTransform(placement)}
    />
  );
}

/** Placed by the foot of its trunk. */
export function TreeShape(placement: Placement) {
  return (
    <G transform={toTransform(placement)}>
      <Rect
        x={-2}
        y={-16}
        width={4}
        height={16}
        rx={2}
        fill={ART_COLORS.trunk}
      />
      <Circle cy={-26} r={15} fill={ART_COLORS.leaf} />
      <Circle cx={-4} cy={-30} r={8.5} fill={ART_COLORS.leafLight} />
    </G>
  );
}

/** Placed by its tip. */
export function PinShape(props: Placement & { color: string }) {
  return (
    <G transform={toTransform(props)}>
      <Path
        d="M0 0C-5-9-13-15-13-24a13 13 0 0 1 26 0C13-15 5-9 0 0z"
        fill={props.color}
        stroke={ART_COLORS.white}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Circle cy={-24} r={4.5} fill={ART_COLORS.white} />
    </G>
  );
}
