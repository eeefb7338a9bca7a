import { useTranslation } from 'react-i18next';
import { useControllers } from '../../hooks/useControllers';
import { formatMinutes } from '../../i18n/formatters';
import { MINUTE_MS } from '../../lib/time/durations';
import { MIN_WALK_DURATION_MS } from '../../lib/walk/rays';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';

interface Props {
  rays: number;
  isTooShort: boolean;
  onClose(): void;
}

export function ConfirmEndDialog({ rays, isTooShort, onClose }: Props) {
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
