import { useEffect } from 'react';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Line, Rect } from 'react-native-svg';
import { useTheme } from '../../styles/theme';

/** The height of a bar for 0 minutes. */
export const MIN_BAR_HEIGHT = 6;
const MAX_CORNER_RADIUS = 10;
const GROW_DURATION_MS = 350;

const AnimatedRect = Animated.createAnimatedComponent(Rect);

interface Props {
  height: number;
  color: string;
}

/** A rounded bar that rises from its base. */
export function ChartBar({ height, color }: Props) {
  const offsetY = useSharedValue(height - MIN_BAR_HEIGHT);
  useEffect(() => {
    offsetY.set(withTiming(0, { duration: GROW_DURATION_MS }));
  }, [offsetY]);
  const animatedProps = useAnimatedProps(
    () => ({ y: offsetY.get() }),
    [offsetY],
  );
  return (
    <Svg width="100%" height={height}>
      <AnimatedRect
        width="100%"
        height={height}
        rx={Math.min(height / 2, MAX_CORNER_RADIUS)}
        fill={color}
        animatedProps={animatedProps}
      />
    </Svg>
  );
}

/** The dotted base of a day that has not come yet. */
export function FutureDayMark() {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={MIN_BAR_HEIGHT}>
      <Line
        x1="12%"
        x2="94%"
        y1="50%"
        y2="50%"
        stroke={colors.foregroundMuted}
        strokeOpacity={0.45}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeDasharray="0.1 6"
      />
    </Svg>
  );
}
