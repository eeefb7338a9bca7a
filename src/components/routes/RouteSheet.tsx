import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../styles/theme';
import {
  FLOATING_SHADOW,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../styles/tokens';
import { IconButton } from '../common/IconButton';
import type { SheetLayout } from './useSheetLayout';

interface Props extends PropsWithChildren {
  layout: SheetLayout;
  header: ReactNode;
  /** Lies below the sheet, so it is reachable in every position and its slider never drags the sheet. */
  footer: ReactNode;
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

/** A sheet with a collapsed and an expanded position. `children` scroll when they overflow it. */
export function RouteSheet({ layout, header, footer, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {
    collapsedHeight,
    expandedHeight,
    isCollapsible,
    isCollapsed,
    setIsCollapsed,
  } = layout;
  // Always two: the sheet throws when `index` and the number of snap points change together.
  const snapPoints = useMemo(
    () => [collapsedHeight, expandedHeight],
    [collapsedHeight, expandedHeight],
  );

  return (
    <View style={styles.frame}>
      <View style={styles.sheetArea}>
        <BottomSheet
          index={isCollapsed ? 0 : 1}
          snapPoints={snapPoints}
          enableDynamicSizing={false}
          enableContentPanningGesture={isCollapsible}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={null}
          backgroundComponent={SheetBackground}
          onChange={index => isCollapsible && setIsCollapsed(index === 0)}
        >
          <View style={styles.header} onLayout={layout.handleHeaderLayout}>
            <View style={styles.grabber} />
            <View style={styles.headerRow}>
              <View style={styles.headerContent}>{header}</View>
              {isCollapsible && (
                <IconButton
                  icon={isCollapsed ? ChevronUp : ChevronDown}
                  label={t(isCollapsed ? 'routes.expand' : 'routes.collapse')}
                  color="foregroundMuted"
                  onPress={() => setIsCollapsed(!isCollapsed)}
                  style={styles.toggle}
                />
              )}
            </View>
          </View>
          <BottomSheetScrollView>
            <View style={styles.content} onLayout={layout.handleContentLayout}>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
      <View
        style={[
          styles.footer,
          { paddingBottom: Math.max(insets.bottom, spacing.md) },
        ]}
        onLayout={layout.handleFooterLayout}
      >
        {footer}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  sheetArea: { flex: 1, pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  headerRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
  },
  headerContent: { flex: 1 },
  toggle: { marginRight: -spacing.sm },
  content: { paddingHorizontal: spacing.lg },
  footer: {
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    // Softens the edge where scrolled content passes under the footer.
    boxShadow: `0 -2px 3px ${colors.surface}`,
  },
}));
