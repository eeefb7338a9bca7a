import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import {
  getRaysSoFar,
  isWalkRunning,
  type ActiveWalk,
} from '../../controllers/walk/walkTrackerState';
import { useControllers } from '../../hooks/useControllers';
import { useCountUp } from '../../hooks/useCountUp';
import { useUnits } from '../../hooks/useUnits';
import { formatElapsedTime } from '../../i18n/formatElapsedTime';
import { measureDistance } from '../../i18n/formatters';
import { MIN_WALK_DURATION_MS } from '../../lib/walk/rays';
import { createStylesHook } from '../../styles/theme';
import {
  BUTTON_HEIGHT,
  FLOATING_SHADOW,
  radii,
  spacing,
} from '../../styles/tokens';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { RayIcon } from '../common/RayIcon';
import { ExposureStrip } from '../routes/ExposureStrip';
import { ConfirmEndDialog } from './ConfirmEndDialog';
import { WalkFigure } from './WalkFigure';

interface Props {
  walk: ActiveWalk;
  isCompact: boolean;
  onLeave(): void;
}

/** The walk's figures, its progress along the route, and End. */
export function WalkPanel({ walk, isCompact, onLeave }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const units = useUnits();
  const { deviceStatus, walkTracker } = useControllers();
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const elapsedMs = useStore(deviceStatus.store, ({ nowMs }) =>
    Math.max(0, (walk.stoppedAt ?? nowMs) - walk.startedAt),
  );
  const rays = getRaysSoFar(walk);
  const shownRays = useCountUp(rays);
  const { remainingM, status } = walk.guidance;
  const isTooShort = elapsedMs < MIN_WALK_DURATION_MS;
  const needsConfirmation =
    isWalkRunning(walk) && (status !== 'arrived' || isTooShort);

  return (
    <View
      style={[
        styles.panel,
        isCompact && styles.compactPanel,
        { paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}
    >
      <View style={styles.figures}>
        <WalkFigure
          label={t('walk.panel.rays')}
          value={String(shownRays)}
          marker={<RayIcon size={13} />}
        />
        <WalkFigure
          label={t('walk.panel.elapsed')}
          value={formatElapsedTime(elapsedMs)}
        />
        <WalkFigure
          label={t('walk.panel.toGo')}
          {...measureDistance(remainingM, units)}
        />
      </View>
      <ExposureStrip
        route={walk.route}
        walkedFraction={Math.max(0, 1 - remainingM / walk.route.distanceM)}
      />
      <View style={styles.actions}>
        <IconButton
          icon={ChevronDown}
          label={t('walk.panel.leave')}
          onPress={onLeave}
          style={styles.leave}
        />
        <Button
          label={t('walk.panel.end')}
          variant={status === 'arrived' ? 'primary' : 'secondary'}
          isBusy={walk.phase === 'ending'}
          onPress={
            needsConfirmation
              ? () => setIsConfirmingEnd(true)
              : walkTracker.endWalk
          }
          style={styles.end}
        />
      </View>
      {isConfirmingEnd && (
        <ConfirmEndDialog
          rays={rays}
          isTooShort={isTooShort}
          onClose={() => setIsConfirmingEnd(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  panel: {
    gap: spacing.lg,
    paddingTop: 20,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  compactPanel: { gap: spacing.sm, paddingTop: spacing.md },
  figures: { flexDirection: 'row' },
  actions: { flexDirection: 'row', gap: spacing.sm },
  leave: {
    width: BUTTON_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  end: { flex: 1 },
}));
