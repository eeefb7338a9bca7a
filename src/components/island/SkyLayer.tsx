import {
  Fill,
  Group,
  LinearGradient,
  Path,
  vec,
} from '@shopify/react-native-skia';
import { useMemo } from 'react';
import type { LayoutRectangle } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import type { Drawing } from '../../lib/art/drawing';
import {
  CLOUD_WIDTH,
  createAurora,
  createCloud,
  traceStarSets,
  createSun,
  MOON,
  MOON_COLOR,
  SUN_COLORS,
  type Sky,
} from '../../lib/art/island/sky';
import { RADIANS_PER_DEGREE } from '../../lib/art/paths';
import type { SunPosition } from '../../lib/sun/sunPosition';
import { DrawingPicture } from './DrawingPicture';
import { Glow } from './Glow';
import { getWave } from './motion';

/** `x` and `y` are fractions of the stage. The first CLEAR_CLOUD_COUNT show under a clear sky. */
const CLOUDS = [
  { x: 0.04, y: 0.09, scale: 0.85, speed: 3 },
  { x: 0.72, y: 0.92, scale: 1.3, speed: 4.5 },
  { x: -0.1, y: 0.8, scale: 1, speed: 2.2 },
  { x: 0.8, y: 0.24, scale: 0.6, speed: 1.8 },
  { x: 0.05, y: 1.04, scale: 1.7, speed: 3.4 },
  { x: 0.42, y: 0.1, scale: 1.2, speed: 2.5 },
  { x: 0.74, y: 0.07, scale: 0.8, speed: 3.6 },
  { x: -0.08, y: 0.26, scale: 1.1, speed: 2 },
];
const CLEAR_CLOUD_COUNT = 5;
const HIGH_SUN_ELEVATION_DEG = 40;

interface CloudProps {
  cloud: (typeof CLOUDS)[number];
  drawing: Drawing;
  stage: LayoutRectangle;
  timeS: SharedValue<number>;
}

function Cloud({ drawing, timeS, stage, cloud }: CloudProps) {
  const transform = useDerivedValue(() => {
    const width = CLOUD_WIDTH * cloud.scale;
    const distance = cloud.x * stage.width + width + timeS.value * cloud.speed;
    return [
      { translateX: (distance % (stage.width + width)) - width },
      { translateY: stage.y + cloud.y * stage.height },
      { scale: cloud.scale },
    ];
  });
  return (
    <Group transform={transform}>
      <DrawingPicture drawing={drawing} />
    </Group>
  );
}

function StarSet({
  path,
  phase,
  timeS,
}: {
  path: string;
  phase: number;
  timeS: SharedValue<number>;
}) {
  const opacity = useDerivedValue(
    () => 0.7 + 0.3 * getWave(timeS.value, 3.4, phase),
  );
  return <Path path={path} color={MOON_COLOR} opacity={opacity} />;
}

/** Places the sun as seen facing south: east on the left, and behind the island when low. */
function getSunOffset(
  { azimuthDeg, elevationDeg }: SunPosition,
  stage: LayoutRectangle,
) {
  const height = Math.min(elevationDeg / HIGH_SUN_ELEVATION_DEG, 1);
  return [
    {
      translateX:
        stage.width * (0.5 - 0.41 * Math.sin(azimuthDeg * RADIANS_PER_DEGREE)),
    },
    { translateY: stage.y + stage.height * (0.2 - 0.13 * height) },
  ];
}

interface Props {
  sky: Sky;
  sun: SunPosition;
  hasAurora: boolean;
  stage: LayoutRectangle;
  timeS: SharedValue<number>;
}

export function SkyLayer({ sky, sun, hasAurora, stage, timeS }: Props) {
  const { phase, isOvercast } = sky;
  const bodyColor = phase === 'night' ? MOON_COLOR : SUN_COLORS[phase];
  const body = useMemo(
    () => (phase === 'night' ? MOON : createSun(bodyColor)),
    [phase, bodyColor],
  );
  const cloudDrawing = useMemo(() => createCloud(sky), [sky]);
  const starSets = useMemo(
    () => traceStarSets(stage.width, stage.height),
    [stage],
  );
  const aurora = useMemo(() => createAurora(stage.width), [stage]);
  const moonOffset = [
    { translateX: stage.width * 0.84 },
    { translateY: stage.y + stage.height * 0.07 },
  ];

  return (
    <>
      <Fill>
        <LinearGradient
          start={vec(0, stage.y * 0.6)}
          end={vec(0, stage.y + stage.height)}
          colors={sky.gradientColors}
        />
      </Fill>
      <Group transform={[{ translateY: stage.y }]}>
        {phase === 'night' &&
          !isOvercast &&
          starSets.map((path, index) => (
            <StarSet key={index} path={path} timeS={timeS} phase={index / 2} />
          ))}
        {hasAurora && phase !== 'day' && (
          <Group transform={[{ translateY: 44 }]}>
            <DrawingPicture drawing={aurora} />
          </Group>
        )}
      </Group>
      {!isOvercast && (
        <Group
          transform={phase === 'night' ? moonOffset : getSunOffset(sun, stage)}
        >
          <Glow
            radius={phase === 'dusk' ? 150 : 72}
            color={bodyColor}
            opacity={phase === 'night' ? 0.25 : 0.6}
          />
          <DrawingPicture drawing={body} />
        </Group>
      )}
      {CLOUDS.slice(0, isOvercast ? CLOUDS.length : CLEAR_CLOUD_COUNT).map(
        (cloud, index) => (
          <Cloud
            key={index}
            drawing={cloudDrawing}
            timeS={timeS}
            stage={stage}
            cloud={cloud}
          />
        ),
      )}
    </>
  );
}
