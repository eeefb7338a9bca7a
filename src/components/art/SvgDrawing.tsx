import Svg, { G, Path } from 'react-native-svg';
import type { Drawing, Placement } from '../../lib/art/drawing';
import type { Box } from '../../lib/art/paths';

function formatTransform({
  x = 0,
  y = 0,
  rotationDeg = 0,
  scale = 1,
  isMirrored = false,
}: Placement): string {
  const scaleX = isMirrored ? -scale : scale;
  return `translate(${x} ${y}) rotate(${rotationDeg}) scale(${scaleX} ${scale})`;
}

function renderShapes(drawing: Drawing) {
  return drawing.map((item, index) =>
    'drawing' in item ? (
      <G key={index} transform={formatTransform(item)}>
        {renderShapes(item.drawing)}
      </G>
    ) : (
      <Path
        key={index}
        d={item.path}
        fill={item.strokeWidth ? 'none' : item.color}
        stroke={item.strokeWidth ? item.color : undefined}
        strokeWidth={item.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
        opacity={item.opacity}
      />
    ),
  );
}

interface Props {
  drawing: Drawing;
  viewBox: Box;
  width: number;
}

/** A still, decorative rendering of `drawing`. The height follows from `viewBox`. */
export function SvgDrawing({ drawing, viewBox, width }: Props) {
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * viewBox.height) / viewBox.width}
      viewBox={`${viewBox.x} ${viewBox.y} ${viewBox.width} ${viewBox.height}`}
    >
      {renderShapes(drawing)}
    </Svg>
  );
}
