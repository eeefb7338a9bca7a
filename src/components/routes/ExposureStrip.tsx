import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { getExposureRanges } from '../../lib/routing/routeGeometry';
import { useTheme } from '../../styles/theme';
import { radii } from '../../styles/tokens';
import type { ExposureLine } from '../map/overlayShapes';

const STRIP_HEIGHT = 8;

interface Props {
  route: ExposureLine;
  /** Fades this share of the strip, from the start. */
  walkedFraction?: number;
}

/** Shows where along `route` the sun and the shade lie. Text beside it must give the figure. */
export function ExposureStrip({ route, walkedFraction = 0 }: Props) {
  const { colors } = useTheme();
  const ranges = useMemo(() => getExposureRanges(route), [route]);
  const lengthM = ranges.at(-1)?.endM || 1;
  return (
    <View aria-hidden style={styles.strip}>
      <Svg
        width="100%"
        height={STRIP_HEIGHT}
        viewBox={`0 0 ${lengthM} 1`}
        preserveAspectRatio="none"
      >
        <Rect width={lengthM} height={1} fill={colors.shade} />
        {ranges
          .filter(range => range.inSun)
          .map(({ startM, endM }, index) => (
            <Rect
              key={index}
              x={startM}
              width={endM - startM}
              height={1}
              fill={colors.sun}
            />
          ))}
        <Rect
          width={lengthM * walkedFraction}
          height={1}
          fill={colors.surface}
          opacity={0.65}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: STRIP_HEIGHT, borderRadius: radii.pill, overflow: 'hidden' },
});
