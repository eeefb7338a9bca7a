import Footprints from 'lucide-react-native/icons/footprints';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useControllers } from '../../hooks/useControllers';
import { useWalkScreens } from '../../hooks/useWalkScreens';
import type { WalkPlan } from '../../storage/activeWalkRepository';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { ExistingWalkDialog } from './ExistingWalkDialog';

type DialogKind = 'approximate' | 'existing' | 'failed';

/** Starts a walk with the active goal and opens it, or says why not. Location must be granted. */
export function StartWalkButton(plan: WalkPlan) {
  const { t } = useTranslation();
  const { goalSwitch, location, walkTracker } = useControllers();
  const { openActiveWalk } = useWalkScreens();
  const [dialog, setDialog] = useState<DialogKind | null>(null);
  const [isStarting, setIsStarting] = useState(false);
  const closeDialog = () => setDialog(null);

  // An open dialog stays until the result is known: iOS drops a Modal that is
  // presented while another is being dismissed.
  async function startWalk(): Promise<void> {
    setIsStarting(true);
    try {
      const { goal } = goalSwitch.store.getState();
      await walkTracker.startWalk({ ...plan, goal });
      closeDialog();
      openActiveWalk();
    } catch {
      setDialog('failed');
    } finally {
      setIsStarting(false);
    }
  }

  function handlePress(): void {
    if (walkTracker.store.getState().walk !== null) {
      setDialog('existing');
    } else if (location.store.getState().access === 'approximate') {
      setDialog('approximate');
    } else {
      startWalk();
    }
  }

  function openSettings(): void {
    closeDialog();
    location.openSystemSettings();
  }

  return (
    <>
      <Button
        label={t('walk.start.action')}
        icon={Footprints}
        isBusy={isStarting}
        onPress={handlePress}
      />
      {dialog === 'existing' && (
        <ExistingWalkDialog plan={plan} onClose={closeDialog} />
      )}
      {(dialog === 'approximate' || dialog === 'failed') && (
        <Dialog
          title={t(`walk.start.${dialog}.title`)}
          body={t(`walk.start.${dialog}.body`)}
          onRequestClose={closeDialog}
        >
          {dialog === 'approximate' && (
            <Button label={t('common.openSettings')} onPress={openSettings} />
          )}
          <Button
            label={t(
              dialog === 'failed'
                ? 'common.retry'
                : 'walk.start.approximate.startAnyway',
            )}
            variant={dialog === 'failed' ? 'primary' : 'secondary'}
            isBusy={isStarting}
            onPress={startWalk}
          />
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
