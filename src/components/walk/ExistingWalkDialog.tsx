import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { isWalkRunning } from '../../controllers/walk/walkTrackerState';
import { useControllers } from '../../hooks/useControllers';
import { useWalkScreens } from '../../hooks/useWalkScreens';
import type { WalkPlan } from '../../storage/activeWalkRepository';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';

interface Props {
  plan: WalkPlan;
  onClose(): void;
}

/** Answers Start during a walk. The walk can take over `plan` if their goals agree. */
export function ExistingWalkDialog({ plan, onClose }: Props) {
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
