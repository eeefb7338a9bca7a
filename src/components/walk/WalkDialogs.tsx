import { useTranslation } from 'react-i18next';
import {
  getRaysSoFar,
  type ActiveWalk,
} from '../../controllers/walk/walkTrackerState';
import { useControllers } from '../../hooks/useControllers';
import { formatMinutes } from '../../i18n/formatters';
import { MINUTE_MS } from '../../lib/time/durations';
import { MIN_WALK_DURATION_MS } from '../../lib/walk/rays';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';

interface ConfirmEndProps {
  rays: number;
  isTooShort: boolean;
  onClose(): void;
}

export function ConfirmEndDialog({
  rays,
  isTooShort,
  onClose,
}: ConfirmEndProps) {
  const { t } = useTranslation();
  const { walkTracker } = useControllers();
  return (
    <Dialog
      title={t('walk.confirmEnd.title')}
      body={
        isTooShort
          ? t('walk.confirmEnd.tooShortBody', {
              duration: formatMinutes(MIN_WALK_DURATION_MS / MINUTE_MS),
            })
          : t('walk.confirmEnd.body', { count: rays })
      }
      onRequestClose={onClose}
    >
      <Button
        label={t('walk.confirmEnd.confirm')}
        onPress={() => {
          onClose();
          walkTracker.endWalk();
        }}
      />
      <Button
        label={t('walk.confirmEnd.cancel')}
        variant="secondary"
        onPress={onClose}
      />
    </Dialog>
  );
}

interface InterruptedWalkProps {
  walk: ActiveWalk;
  onLeave(): void;
}

export function InterruptedWalkDialog({ walk, onLeave }: InterruptedWalkProps) {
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
