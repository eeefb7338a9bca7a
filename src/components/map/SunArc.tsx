import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../styles/theme';

const WIDTH = 72;
const HEIGHT = 46;
const RADIUS = 26;
const HORIZON_Y = 38;
const MOON_PATH = 'M0 -8a5.6 5.6 0 0 0 8 8a8 8 0 1 1 -8 -8Z';
const CLOUD_PATH = 'M6 9H-2a6 6 0 1 1 5.7 -7.7H6a3.85 3.85 0 1 1 0 7.7Z';

interface Props {
  /** Elapsed share of the day or the night. */
  fraction: number;
  sky: 'clear' | 'overcast' | 'night';
}

function getArcPoint(fraction: number) {
  return {
    x: WIDTH / 2 - RADIUS * Math.cos(fraction * Math.PI),
    y: HORIZON_Y - RADIUS * Math.sin(fraction * Math.PI),
  };
}

function createArcPath(fromFraction: number, toFraction: number): string {
  const from = getArcPoint(fromFraction);
  const to = getArcPoint(toFraction);
  return `M${from.x} ${from.y}A${RADIUS} ${RADIUS} 0 0 1 ${to.x} ${to.y}`;
}

/** Draws the way from sunrise to sunset, or from sunset to sunrise. */
export function SunArc({ fraction, sky }: Props) {
  const { colors } = useTheme();
  const { x, y } = getArcPoint(fraction);
  const color = {
    clear: colors.sun,
    overcast: colors.foregroundMuted,
    night: colors.shade,
  }[sky];
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <G fill="none" strokeLinecap="round">
          <Path
            d={`M2 ${HORIZON_Y + 4}H${WIDTH - 2}`}
            stroke={colors.border}
            strokeWidth={2}
          />
          <Path
            d={createArcPath(fraction, 1)}
            stroke={colors.foregroundMuted}
            strokeOpacity={0.45}
            strokeWidth={2}
            strokeDasharray="1 5"
          />
          <Path d={createArcPath(0, fraction)} stroke={color} strokeWidth={3} />
        </G>
        <G transform={`translate(${x} ${y - 2})`} fill={color}>
          <Circle r={10} fill={colors.surface} />
          {sky === 'clear' && <Circle r={10} opacity={0.3} />}
          {sky === 'clear' && <Circle r={6.5} />}
          {sky === 'overcast' && (
            <Path d={CLOUD_PATH} transform="translate(-1 -3)" />
          )}
          {sky === 'night' && <Path d={MOON_PATH} />}
        </G>
      </Svg>
    </View>
  );
}
