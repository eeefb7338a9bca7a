import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { createStylesHook } from '../../styles/theme';
import type { ViewSize } from './mapPose';

/** Fills its parent and renders `children` once it has a size. */
export function MapFrame({
  children,
}: {
  children: (size: ViewSize) => ReactNode;
}) {
  const styles = useStyles();
  const [size, setSize] = useState<ViewSize | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A hidden screen can measure 0, which is no size to fit a camera to.
    if (width > 0 && height > 0) {
      setSize({ width, height });
    }
  }

  return (
    <View testID="map-frame" style={styles.frame} onLayout={handleLayout}>
      {size && children(size)}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
}));
