import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useControllers } from '../../hooks/useControllers';
import { useAppliedPetType } from '../../hooks/usePremium';
import { spacing } from '../../styles/tokens';
import { Notice } from '../common/Notice';
import { SettingsRow } from './SettingsRow';
import { SwitchIndicator } from './SwitchIndicator';

export function ReminderRow() {
  const { t } = useTranslation();
  const { location, reminder, settings } = useControllers();
  const petType = useAppliedPetType();
  const isEnabled = useStore(settings.store, state => state.notifyQuiet);
  const isRefused = useStore(reminder.store, state => state.isRefused);
  const change = useAsyncAction(reminder.setEnabled);
  const hasFailed = change.outcome === 'failed';
  return (
    <>
      <SettingsRow
        role="switch"
        aria-checked={isEnabled}
        icon={Bell}
        title={t('settings.reminder.title', {
          pet: t(`common.pet.${petType}`),
        })}
        description={t(
          hasFailed ? 'common.saveFailed' : 'settings.reminder.description',
        )}
        tone={hasFailed ? 'error' : undefined}
        onPress={() => change.run(!isEnabled)}
        accessory={<SwitchIndicator isOn={isEnabled} />}
      />
      {isRefused && (
        <Notice
          icon={BellOff}
          title={t('settings.reminder.refusedTitle')}
          body={t('settings.reminder.refusedBody')}
          action={{
            label: t('common.openSettings'),
            onPress: location.openSystemSettings,
          }}
          style={styles.notice}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.lg },
});
