import BookOpen from 'lucide-react-native/icons/book-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../components/common/AppText';
import { SaveFailureNotice } from '../components/common/SaveFailureNotice';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { RestoreRow } from '../components/premium/RestoreRow';
import { DeletionRow } from '../components/settings/DeletionRow';
import { DisclosureRow } from '../components/settings/DisclosureRow';
import { ExportRow } from '../components/settings/ExportRow';
import { IslandSettings } from '../components/settings/IslandSettings';
import { PremiumBanner } from '../components/settings/PremiumBanner';
import { SettingsSection } from '../components/settings/SettingsSection';
import { WalkingSettings } from '../components/settings/WalkingSettings';
import { useControllers } from '../hooks/useControllers';
import { useSettingsChanges } from '../hooks/useSettingsChanges';
import type { TabScreenProps } from '../navigation/routes';
import { spacing } from '../styles/tokens';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { appInfo } = useControllers();
  const {
    hasSaveFailed,
    dismissSaveFailure,
    saveChanges,
    saveChangesAfterPurchase,
  } = useSettingsChanges();
  return (
    <>
      <ScreenHeader title={t('settings.title')} />
      {hasSaveFailed && (
        <SaveFailureNotice
          onDismiss={dismissSaveFailure}
          style={styles.notice}
        />
      )}
      <ScrollView contentContainerStyle={styles.content}>
        <PremiumBanner onPress={() => navigation.navigate('Premium')} />
        <WalkingSettings onChange={saveChanges} />
        <IslandSettings
          onChange={saveChanges}
          onLockedChange={changes => {
            saveChangesAfterPurchase(changes);
            navigation.navigate('Premium');
          }}
        />
        <SettingsSection
          title={t('settings.sections.data')}
          footer={t('settings.dataFooter')}
        >
          <RestoreRow />
          <ExportRow />
          <DeletionRow />
        </SettingsSection>
        <SettingsSection title={t('settings.sections.about')}>
          <DisclosureRow icon={ShieldCheck} topic="privacy" />
          <DisclosureRow icon={BookOpen} topic="credits" />
        </SettingsSection>
        <AppText variant="footnote" color="foregroundMuted" isCentered>
          {t('settings.version', { version: appInfo.version })}
        </AppText>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  content: { gap: spacing.xl, padding: spacing.lg, paddingTop: 0 },
});
