import { useTranslation } from 'react-i18next';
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
import { PetPortrait } from '../art/PetPortrait';
import { ThemePreview } from '../premium/ThemePreview';
import { ChoiceGroup } from './ChoiceGroup';
import { ChoiceTile } from './ChoiceTile';
import { ReminderRow } from './ReminderRow';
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
      <ChoiceGroup label={t('settings.theme.title')}>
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
      </ChoiceGroup>
      <ChoiceGroup label={t('settings.pet.title')}>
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
      </ChoiceGroup>
      <ReminderRow />
    </SettingsSection>
  );
}
