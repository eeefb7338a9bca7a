import { Circle, G, Path, Rect } from 'react-native-svg';
import { ART_COLORS, type HouseColors } from './artColors';

const FLOOR_HEIGHT = 30;
const GROUND_FLOOR_HEIGHT = 40;
const WINDOW_WIDTH = 11;

/** Each outline runs from the top left of a facade of `width` to its top right. */
const GABLES = {
  pointed: (width: number) => `l${width / 2} -34l${width / 2} 34`,
  stepped: (width: number) =>
    `${`h${width / 7}v-11`.repeat(3)}${`h${width / 7}v11`.repeat(3)}h${
      width / 7
    }`,
  bell: (width: number) =>
    `q${width / 4} -2 ${width / 4} -18a${width / 4} ${width / 4} 0 0 1 ${
      width / 2
    } 0q0 16 ${width / 4} 18`,
};

export interface TownHouseShape {
  x: number;
  width: number;
  upperFloorCount: number;
  gable: keyof typeof GABLES;
  colors: HouseColors;
  hasAwning?: boolean;
}

function Awning({ width, color }: { width: number; color: string }) {
  const stripeWidth = (width - 6) / 7;
  return Array.from({ length: 7 }, (_, index) => (
    <Path
      key={index}
      d={`M${
        3 + index * stripeWidth
      } -38h${stripeWidth}v9a1 1 0 0 1 ${-stripeWidth} 0z`}
      fill={index % 2 === 0 ? color : ART_COLORS.white}
    />
  ));
}

/** A gabled facade that stands on y = 0. */
export function TownHouse({
  x,
  width,
  upperFloorCount,
  gable,
  colors,
  hasAwning = false,
}: TownHouseShape) {
  const height = GROUND_FLOOR_HEIGHT + upperFloorCount * FLOOR_HEIGHT;
  const gablePath = `M0 ${-height}${GABLES[gable](width)}`;
  const windows = Array.from({ length: 3 * upperFloorCount }, (_, index) => ({
    x: width * (0.22 + 0.28 * (index % 3)) - WINDOW_WIDTH / 2,
    y: -height + 8 + Math.floor(index / 3) * FLOOR_HEIGHT,
  }));
  return (
    <G transform={`translate(${x} 0)`}>
      <Path d={`${gablePath}V0H0z`} fill={colors.wall} />
      <Path
        d={gablePath}
        fill="none"
        stroke={colors.roof}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={width / 2} cy={-height - 11} r={5} fill={ART_COLORS.window} />
      {windows.map((corner, index) => (
        <Rect
          key={index}
          {...corner}
          width={WINDOW_WIDTH}
          height={17}
          rx={3}
          fill={ART_COLORS.window}
        />
      ))}
      <Rect y={-38} width={width} height={38} fill={colors.wallDark} />
      <Path d="M9 0v-20a7.5 7.5 0 0 1 15 0V0z" fill={colors.roof} />
      <Rect
        x={30}
        y={-27}
        width={width - 38}
        height={17}
        rx={3}
        fill={ART_COLORS.window}
      />
      {hasAwning && <Awning width={width} color={ART_COLORS.teal} />}
    </G>
  );
}
