import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { fitRunsToFrame } from '../../lib/walk/fitRunsToFrame';
import type { WalkedRun } from '../../lib/walk/walkedLine';
import { createStylesHook, useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';

const HEIGHT = 104;
const LINE_WIDTH = 6;
const CASING_WIDTH = 12;
const LINE_STYLE = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

function LineDrawing({ runs, width }: { runs: WalkedRun[]; width: number }) {
  const { colors } = useTheme();
  const lines = useMemo(
    () =>
      fitRunsToFrame(runs, {
        width,
        height: HEIGHT,
        marginX: spacing.xl,
        marginY: spacing.lg,
      }),
    [runs, width],
  );
  const allPoints = lines.flatMap(line => line.points);
  const [startX, startY] = allPoints[0];
  const [endX, endY] = allPoints[allPoints.length - 1];
  return (
    <Svg width={width} height={HEIGHT}>
      <Polyline
        {...LINE_STYLE}
        points={allPoints.join(' ')}
        stroke={colors.surface}
        strokeWidth={CASING_WIDTH}
      />
      {lines.map(({ kind, points }, index) => (
        <Polyline
          key={index}
          {...LINE_STYLE}
          points={points.join(' ')}
          {...(kind === 'uncounted'
            ? {
                stroke: colors.foregroundMuted,
                strokeWidth: 2.5,
                strokeDasharray: '0.1 6',
              }
            : { stroke: colors[kind], strokeWidth: LINE_WIDTH })}
        />
      ))}
      <Circle
        cx={startX}
        cy={startY}
        r={5.5}
        fill={colors.surface}
        stroke={colors.foreground}
        strokeWidth={3}
      />
      <Circle
        cx={endX}
        cy={endY}
        r={8}
        fill={colors.primary}
        stroke={colors.surface}
        strokeWidth={3}
      />
    </Svg>
  );
}

/** Draws the shape of a walk in sun and shade colours. `runs` must not be empty. */
export function WalkedLine({ runs }: { runs: WalkedRun[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={t('walk.summary.line')}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.frame}
    >
      {width > 0 && <LineDrawing runs={runs} width={width} />}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: {
    height: HEIGHT,
    borderRadius: radii.small,
    backgroundColor: colors.surfaceMuted,
  },
}));
