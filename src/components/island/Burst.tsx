import { Group } from '@shopify/react-native-skia';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import type { Drawing } from '../../lib/art/drawing';
import { RADIANS_PER_DEGREE, type Point } from '../../lib/art/paths';
import { DrawingPicture } from './DrawingPicture';

const PARTICLE_ANGLES_DEG = [-72, -36, 0, 36, 72];
const PARTICLE_DISTANCE = 38;

interface Props {
  origin: Point;
  particle: Drawing;
  /** From 0 to 1. Nothing shows at either end. */
  progress: SharedValue<number>;
}

function Particle({
  origin: [x, y],
  particle,
  progress,
  angleDeg,
}: Props & { angleDeg: number }) {
  const transform = useDerivedValue(() => {
    const distance = PARTICLE_DISTANCE * Math.sqrt(progress.value);
    return [
      { translateX: x + distance * Math.sin(angleDeg * RADIANS_PER_DEGREE) },
      { translateY: y - distance * Math.cos(angleDeg * RADIANS_PER_DEGREE) },
      { scale: Math.sin(progress.value * Math.PI) },
    ];
  });
  return (
    <Group transform={transform}>
      <DrawingPicture drawing={particle} />
    </Group>
  );
}

/** Copies of `particle` that fan upward from `origin`, growing and then shrinking. */
export function Burst(props: Props) {
  return (
    <>
      {PARTICLE_ANGLES_DEG.map(angleDeg => (
        <Particle key={angleDeg} {...props} angleDeg={angleDeg} />
      ))}
    </>
  );
}
