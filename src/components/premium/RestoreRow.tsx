import { useFocusEffect } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useControllers } from '../../hooks/useControllers';
import { SettingsRow } from '../settings/SettingsRow';

const OUTCOME_TONES = {
  restored: 'positive',
  nothingToRestore: 'neutral',
  failed: 'error',
} as const;

export function RestoreRow() {
  const { t } = useTranslation();
  const { entitlement } = useControllers();
  const { run, isPending, outcome, clearOutcome } = useAsyncAction(
    entitlement.restore,
  );
  useFocusEffect(clearOutcome);
  const idleKey = outcome ?? 'description';
  return (
    <SettingsRow
      icon={RotateCcw}
      title={t('premium.restore.title')}
      description={t(`premium.restore.${isPending ? 'pending' : idleKey}`)}
      tone={outcome ? OUTCOME_TONES[outcome] : undefined}
      isBusy={isPending}
      onPress={run}
    />
  );
}
