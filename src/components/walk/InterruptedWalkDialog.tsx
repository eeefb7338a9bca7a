import { useTranslation } from 'react-i18next';
import {
  getRaysSoFar,
  type ActiveWalk,
} from '../../controllers/walk/walkTrackerState';
import { useControllers } from '../../hooks/useControllers';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';

interface Props {
  walk: ActiveWalk;
  onLeave(): void;
}

export function InterruptedWalkDialog({ walk, onLeave }: Props) {
  const { t } = useTranslation();
  const { walkTracker } = useControllers();
  return (
    <Dialog
      title={t('walk.interrupted.title')}
      body={t('walk.interrupted.body', {
        destination: walk.destination.name,
        count: getRaysSoFar(walk),
      })}
      onRequestClose={onLeave}
    >
      <Button
        label={t('walk.interrupted.resume')}
        onPress={walkTracker.resumeWalk}
      />
      <Button
        label={t('walk.interrupted.finish')}
        variant="secondary"
        onPress={walkTracker.endWalk}
      />
    </Dialog>
  );
}
