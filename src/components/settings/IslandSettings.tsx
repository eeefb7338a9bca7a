import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useAppliedPetType,
  useAppliedThemeId,
  useIsPremium,
} from '../../hooks/usePremium';
import { DEFAULT_PET_TYPE, PET_TYPES } from '../../lib/island/pets';
import {
  DEFAULT_THEME_ID,
  THEME_IDS,
  type Settings,
} from '../../lib/settings/settings';
import { spacing } from '../../styles/tokens';
import { PetPortrait } from '../art/PetPortrait';
import { ThemePreview } from '../premium/ThemePreview';
import { ChoiceTile } from './ChoiceTile';
import { ReminderRow } from './ReminderRow';
import { SettingsField } from './SettingsField';
import { SettingsSection } from './SettingsSection';

interface Props {
  onChange(changes: Partial<Settings>): void;
  onLockedChange(changes: Partial<Settings>): void;
}

export function IslandSettings({ onChange, onLockedChange }: Props) {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const appliedThemeId = useAppliedThemeId();
  const appliedPetType = useAppliedPetType();

  function getLockProps(isFree: boolean, changes: Partial<Settings>) {
    const isLocked = !isFree && !isPremium;
    return {
      isLocked,
      onPress: () => (isLocked ? onLockedChange(changes) : onChange(changes)),
    };
  }

  return (
    <SettingsSection title={t('settings.sections.island')}>
      <SettingsField label={t('settings.theme.title')}>
        <View
          role="radiogroup"
          aria-label={t('settings.theme.title')}
          style={styles.choices}
        >
          {THEME_IDS.map(themeId => (
            <ChoiceTile
              key={themeId}
              name={t(`settings.theme.${themeId}`)}
              isSelected={themeId === appliedThemeId}
              {...getLockProps(themeId === DEFAULT_THEME_ID, { themeId })}
            >
              <ThemePreview themeId={themeId} size={80} />
            </ChoiceTile>
          ))}
        </View>
      </SettingsField>
      <SettingsField label={t('settings.pet.title')}>
        <View
          role="radiogroup"
          aria-label={t('settings.pet.title')}
          style={styles.choices}
        >
          {PET_TYPES.map(petType => (
            <ChoiceTile
              key={petType}
              name={t(`settings.pet.${petType}`)}
              isSelected={petType === appliedPetType}
              {...getLockProps(petType === DEFAULT_PET_TYPE, { petType })}
            >
              <PetPortrait petType={petType} mood="calm" size={76} />
            </ChoiceTile>
          ))}
        </View>
      </SettingsField>
      <ReminderRow />
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', gap: 2, marginHorizontal: -spacing.xs },
});
