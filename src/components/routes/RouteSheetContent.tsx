import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useControllers } from '../../hooks/useControllers';
import { useWalkerLocation } from '../../hooks/useWalkerLocation';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { RouteFailureMessage } from './RouteFailureMessage';
import { RouteList } from './RouteList';
import { RouteNote } from './RouteNote';
import { RouteProgress } from './RouteProgress';
import { StartField } from './StartField';
import type { SheetLayout } from './useSheetLayout';

interface Props {
  sheet: SheetLayout;
  onSearchStart(): void;
  onPickStartOnMap(): void;
}

/** The cards, or whatever stands in their place. */
export function RouteSheetContent({
  sheet,
  onSearchStart,
  onPickStartOnMap,
}: Props) {
  const { t } = useTranslation();
  const { routePlanner } = useControllers();
  const { status, progress, failure, start, routes } = useStore(
    routePlanner.store,
  );
  const { isGranted, position } = useWalkerLocation();
  const hasRoutes = routes.length > 0;
  const isWaiting = status === 'loading' || status === 'locating';

  return (
    <>
      <View onLayout={sheet.handlePreambleLayout}>
        {(start !== null || position === null) && (
          <StartField
            start={start}
            onSearch={onSearchStart}
            onPickOnMap={start ? onPickStartOnMap : undefined}
            onUseLocation={
              start && isGranted ? () => routePlanner.setStart(null) : undefined
            }
          />
        )}
        {failure && (
          <RouteFailureMessage kind={failure.kind} hasRoutes={hasRoutes} />
        )}
        {hasRoutes && <RouteNote routes={routes} />}
        {status === 'needsStart' && (
          <AppText
            variant="caption"
            color="foregroundMuted"
            style={styles.needsStart}
          >
            {t('routes.needsStart')}
          </AppText>
        )}
      </View>
      {hasRoutes && (
        <RouteList
          isCollapsed={sheet.isCollapsed}
          onTopCardLayout={sheet.handleTopCardLayout}
        />
      )}
      {!hasRoutes && isWaiting && (
        <RouteProgress isLocating={status === 'locating'} progress={progress} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  needsStart: { marginTop: spacing.xs, marginBottom: spacing.lg },
});
