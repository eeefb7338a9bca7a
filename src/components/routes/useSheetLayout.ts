import { useEffect, useEffectEvent, useState } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useControllers } from '../../hooks/useControllers';
import { useLayoutHeight } from '../../hooks/useLayoutHeight';
import { spacing } from '../../styles/tokens';
import { ROUTE_CARD_HEIGHT } from './RouteOptionCard';

/** Heights at the default text size, which stand until the first layout. */
const TYPICAL_HEADER_HEIGHT = 60;
const TYPICAL_CONTENT_HEIGHT = 292;
const TYPICAL_FOOTER_HEIGHT = 132;

/** Less map than this cannot show a route. */
const MIN_MAP_HEIGHT = 160;
/** On a shorter screen the sheet opens collapsed, and covers the map when expanded. */
const MIN_TALL_SCREEN_HEIGHT = 740;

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
  const isTallScreen = screenHeight >= MIN_TALL_SCREEN_HEIGHT;
  const [isCollapsed, setIsCollapsed] = useState(!isTallScreen);
  const [headerHeight, handleHeaderLayout] = useLayoutHeight(
    TYPICAL_HEADER_HEIGHT,
  );
  const [contentHeight, handleContentLayout] = useLayoutHeight(
    TYPICAL_CONTENT_HEIGHT,
  );
  const [footerHeight, handleFooterLayout] = useLayoutHeight(
    TYPICAL_FOOTER_HEIGHT,
  );
  const [preambleHeight, handlePreambleLayout] = useLayoutHeight(spacing.sm);
  const [cardHeight, handleTopCardLayout] = useLayoutHeight(ROUTE_CARD_HEIGHT);

  const availableHeight = screenHeight - topInset - footerHeight;
  const maxHeightWithMap = availableHeight - MIN_MAP_HEIGHT;
  const expandedHeight = Math.min(
    headerHeight + contentHeight,
    isTallScreen ? maxHeightWithMap : availableHeight,
  );
  const oneCardHeight = headerHeight + preambleHeight + cardHeight + spacing.xs;
  const collapsedHeight = isCollapsible
    ? Math.min(oneCardHeight, expandedHeight)
    : expandedHeight;
  const sheetHeight = isCollapsed ? collapsedHeight : expandedHeight;
  const camera = useInsetHeldOnGoalFlip(
    footerHeight + Math.min(sheetHeight, maxHeightWithMap),
  );

  return {
    isCollapsed,
    setIsCollapsed(isNowCollapsed: boolean): void {
      if (isNowCollapsed !== isCollapsed) {
        setIsCollapsed(isNowCollapsed);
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
    handlePreambleLayout,
    handleTopCardLayout,
  };
}

export type SheetLayout = ReturnType<typeof useSheetLayout>;
