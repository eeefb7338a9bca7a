import { Circle, RadialGradient, vec } from '@shopify/react-native-skia';

interface Props {
  x?: number;
  y?: number;
  radius: number;
  /** As `#RRGGBB`. */
  color: string;
  opacity: number;
}

/** A disc of light that fades to nothing at `radius`. */
export function Glow({ x = 0, y = 0, radius, color, opacity }: Props) {
  return (
    <Circle cx={x} cy={y} r={radius} opacity={opacity}>
      <RadialGradient
        c={vec(x, y)}
        r={radius}
        colors={[color, `${color}66`, `${color}00`]}
      />
    </Circle>
  );
}
