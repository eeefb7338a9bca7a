import { useFocusEffect } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useControllers } from '../../hooks/useControllers';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { SettingsRow } from './SettingsRow';

const OUTCOME_TONES = { deleted: 'positive', failed: 'error' } as const;

export function DeletionRow() {
  const { t } = useTranslation();
  const { dataDeletion } = useControllers();
  const [isConfirming, setConfirming] = useState(false);
  const { run, isPending, outcome, clearOutcome } = useAsyncAction(async () => {
    setConfirming(false);
    await dataDeletion.deleteAllData();
    return 'deleted' as const;
  });
  useFocusEffect(clearOutcome);
  const idleKey = outcome ?? 'description';
  return (
    <>
      <SettingsRow
        icon={Trash}
        title={t('settings.deletion.title')}
        description={t(`settings.deletion.${isPending ? 'pending' : idleKey}`)}
        tone={outcome ? OUTCOME_TONES[outcome] : undefined}
        isDestructive
        isBusy={isPending}
        onPress={() => setConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={t('settings.deletion.confirmTitle')}
          body={t('settings.deletion.confirmBody')}
          onRequestClose={() => setConfirming(false)}
        >
          <Button
            variant="danger"
            label={t('settings.deletion.confirm')}
            onPress={run}
          />
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={() => setConfirming(false)}
          />
        </Dialog>
      )}
    </>
  );
}
