import Footprints from 'lucide-react-native/icons/footprints';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { isWalkRunning } from '../../controllers/walk/walkTrackerState';
import { useControllers } from '../../hooks/useControllers';
import { useWalkScreens } from '../../hooks/useWalkScreens';
import type { WalkPlan } from '../../storage/activeWalkRepository';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';

type Obstacle = 'approximate' | 'denied' | 'existing' | 'failed';

interface ExistingWalkProps {
  plan: WalkPlan;
  onClose(): void;
}

function ExistingWalkDialog({ plan, onClose }: ExistingWalkProps) {
  const { t } = useTranslation();
  const { goalSwitch, walkTracker } = useControllers();
  const { openActiveWalk } = useWalkScreens();
  const goal = useStore(goalSwitch.store, state => state.goal);
  const walk = useStore(walkTracker.store, state => state.walk);
  const destination = walk?.destination.name ?? '';
  const canFollow = isWalkRunning(walk) && walk.goal === goal;

  function returnToWalk(): void {
    onClose();
    openActiveWalk();
  }

  return (
    <Dialog
      title={t('walk.start.existing.title')}
      body={
        canFollow
          ? t('walk.start.existing.sameGoalBody', { destination })
          : t('walk.start.existing.otherGoalBody', { destination })
      }
      onRequestClose={onClose}
    >
      {canFollow && (
        <Button
          label={t('walk.start.existing.follow')}
          onPress={() => {
            walkTracker.followPlan(plan);
            returnToWalk();
          }}
        />
      )}
      <Button
        label={t('walk.start.existing.open')}
        variant={canFollow ? 'secondary' : 'primary'}
        onPress={returnToWalk}
      />
      <Button label={t('common.cancel')} variant="text" onPress={onClose} />
    </Dialog>
  );
}

/** Starts a walk with the active goal and opens it, or explains what stands in the way. */
export function StartWalkButton(plan: WalkPlan) {
  const { t } = useTranslation();
  const { goalSwitch, location, walkTracker } = useControllers();
  const { openActiveWalk } = useWalkScreens();
  const [obstacle, setObstacle] = useState<Obstacle | null>(null);
  const [isStarting, setIsStarting] = useState(false);
  const closeDialog = () => setObstacle(null);

  async function startWalk(): Promise<void> {
    closeDialog();
    setIsStarting(true);
    try {
      const { goal } = goalSwitch.store.getState();
      await walkTracker.startWalk({ ...plan, goal });
      openActiveWalk();
    } catch {
      setObstacle('failed');
    } finally {
      setIsStarting(false);
    }
  }

  async function handlePress(): Promise<void> {
    if (walkTracker.store.getState().walk !== null) {
      setObstacle('existing');
      return;
    }
    const { access: knownAccess } = location.store.getState();
    const access =
      knownAccess === 'undetermined'
        ? await location.requestAccess()
        : knownAccess;
    if (access === 'precise') {
      await startWalk();
    } else {
      setObstacle(access === 'approximate' ? 'approximate' : 'denied');
    }
  }

  return (
    <>
      <Button
        label={t('walk.start.action')}
        icon={Footprints}
        isBusy={isStarting}
        onPress={handlePress}
      />
      {obstacle === 'existing' && (
        <ExistingWalkDialog plan={plan} onClose={closeDialog} />
      )}
      {obstacle !== null && obstacle !== 'existing' && (
        <Dialog
          title={t(`walk.start.${obstacle}.title`)}
          body={t(`walk.start.${obstacle}.body`)}
          onRequestClose={closeDialog}
        >
          {obstacle === 'failed' ? (
            <Button label={t('common.retry')} onPress={startWalk} />
          ) : (
            <Button
              label={t('common.openSettings')}
              onPress={() => {
                closeDialog();
                location.openSystemSettings();
              }}
            />
          )}
          {obstacle === 'approximate' && (
            <Button
              label={t('walk.start.approximate.startAnyway')}
              variant="secondary"
              onPress={startWalk}
            />
          )}
          <Button
            label={t('common.cancel')}
            variant="text"
            onPress={closeDialog}
          />
        </Dialog>
      )}
    </>
  );
}
