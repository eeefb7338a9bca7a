import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { isLocationGranted } from '../../controllers/core/locationController';
import { useControllers } from '../../hooks/useControllers';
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
  const { location, routePlanner } = useControllers();
  const { status, failure, start, hasRoutes } = useStore(
    routePlanner.store,
    useShallow(plan => ({
      status: plan.status,
      failure: plan.failure,
      start: plan.start,
      hasRoutes: plan.routes.length > 0,
    })),
  );
  const isGranted = useStore(location.store, state =>
    isLocationGranted(state.access),
  );
  const hasFix = useStore(location.store, state => state.fix !== null);
  const isWaiting = status === 'loading' || status === 'locating';

  return (
    <>
      <View onLayout={sheet.handlePreambleLayout}>
        {(start !== null || !hasFix) && (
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
        {hasRoutes && <RouteNote />}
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
        <RouteProgress isLocating={status === 'locating'} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  needsStart: { marginTop: spacing.xs, marginBottom: spacing.lg },
});
