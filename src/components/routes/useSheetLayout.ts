import { useEffect, useEffectEvent, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useControllers } from '../../hooks/useControllers';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useLayoutHeight } from '../../hooks/useLayoutHeight';
import { spacing } from '../../styles/tokens';
import { ATTRIBUTION_HEIGHT } from '../map/SunMap';
import { ROUTE_CARD_HEIGHT } from './RouteOptionCard';

/** Heights at the default text size, which stand until the first layout. */
const TYPICAL_HEADER_HEIGHT = 56;
const TYPICAL_CONTENT_HEIGHT = 298;
const TYPICAL_FOOTER_HEIGHT = 136;

/** Less map than this cannot show a route. */
const MIN_MAP_HEIGHT = 160;

interface Options {
  /** Height of the controls at the top of the screen, which the sheet never covers. */
  topInset: number;
  /** False shows the content whole. */
  isCollapsible: boolean;
}

/**
 * Returns `inset`, frozen from a goal flip until `release`. The flip can add a note to
 * the sheet or wrap a card's text, and must not move the camera.
 */
function useInsetHeldOnGoalFlip(inset: number) {
  const { goalSwitch } = useControllers();
  const [heldInset, setHeldInset] = useState<number | null>(null);
  const holdInset = useEffectEvent(() => setHeldInset(heldInset ?? inset));
  useEffect(() => goalSwitch.store.subscribe(() => holdInset()), [goalSwitch]);
  return { inset: heldInset ?? inset, release: () => setHeldInset(null) };
}

/** Measures the sheet's parts, and derives its two positions and what it leaves of the map. */
export function useSheetLayout({ topInset, isCollapsible }: Options) {
  const screenHeight = useSafeAreaFrame().height;
  // On a short screen the sheet opens collapsed, and leaves only the attribution when expanded.
  const isShortScreen = useIsShortScreen();
  const [prefersCollapsed, setPrefersCollapsed] = useState(isShortScreen);
  const isCollapsed = isCollapsible && prefersCollapsed;
  const [headerHeight, handleHeaderLayout] = useLayoutHeight(
    TYPICAL_HEADER_HEIGHT,
  );
  const [contentHeight, handleContentLayout] = useLayoutHeight(
    TYPICAL_CONTENT_HEIGHT,
  );
  const [footerHeight, handleFooterLayout] = useLayoutHeight(
    TYPICAL_FOOTER_HEIGHT,
  );
  const [preambleHeight, setPreambleHeight] = useState(0);
  const [cardHeight, handleTopCardLayout] = useLayoutHeight(ROUTE_CARD_HEIGHT);

  const availableHeight = screenHeight - topInset - footerHeight;
  const maxHeightWithMap = availableHeight - MIN_MAP_HEIGHT;
  const expandedHeight = Math.min(
    headerHeight + contentHeight,
    isShortScreen ? availableHeight - ATTRIBUTION_HEIGHT : maxHeightWithMap,
  );
  const oneCardHeight = headerHeight + preambleHeight + cardHeight + spacing.xs;
  // The sheet tells its positions apart by their heights, so they must differ.
  const collapsedHeight = Math.min(oneCardHeight, expandedHeight - 1);
  const sheetHeight = isCollapsed ? collapsedHeight : expandedHeight;
  const camera = useInsetHeldOnGoalFlip(
    footerHeight + Math.min(sheetHeight, maxHeightWithMap),
  );

  return {
    isCollapsible,
    isCollapsed,
    setIsCollapsed(isNowCollapsed: boolean): void {
      if (isNowCollapsed !== isCollapsed) {
        setPrefersCollapsed(isNowCollapsed);
        camera.release();
      }
    },
    collapsedHeight,
    expandedHeight,
    /** Height of the map that the sheet and its footer cover. */
    coveredHeight: footerHeight + sheetHeight,
    /** `coveredHeight`, limited to what still lets the camera fit a route. */
    cameraInset: camera.inset,
    handleHeaderLayout,
    handleContentLayout,
    handleFooterLayout,
    // Unlike the other parts, the one above the cards can be empty.
    handlePreambleLayout: (event: LayoutChangeEvent) =>
      setPreambleHeight(event.nativeEvent.layout.height),
    handleTopCardLayout,
  };
}

export type SheetLayout = ReturnType<typeof useSheetLayout>;
