import { useFocusEffect } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useControllers } from '../../hooks/useControllers';
import { SettingsRow } from './SettingsRow';

export function ExportRow() {
  const { t } = useTranslation();
  const { dataExport } = useControllers();
  const { run, isPending, outcome, clearOutcome } = useAsyncAction(
    dataExport.exportData,
  );
  useFocusEffect(clearOutcome);
  const hasFailed = outcome === 'failed';
  const idleKey = hasFailed ? 'failed' : 'description';
  return (
    <SettingsRow
      icon={Download}
      title={t('settings.export.title')}
      description={t(`settings.export.${isPending ? 'pending' : idleKey}`)}
      tone={hasFailed ? 'error' : undefined}
      isBusy={isPending}
      onPress={run}
    />
  );
}
