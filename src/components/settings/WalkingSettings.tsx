import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useControllers } from '../../hooks/useControllers';
import { useUnits } from '../../hooks/useUnits';
import { UNIT_SYSTEMS, type Settings } from '../../lib/settings/settings';
import { GoalSwitch } from '../common/GoalSwitch';
import { SegmentedControl } from '../common/SegmentedControl';
import { SettingsField } from './SettingsField';
import { SettingsSection } from './SettingsSection';

interface Props {
  onChange(changes: Partial<Settings>): void;
}

export function WalkingSettings({ onChange }: Props) {
  const { t } = useTranslation();
  const { settings } = useControllers();
  const goal = useStore(settings.store, state => state.defaultGoal);
  const selectedUnits = useUnits();
  return (
    <SettingsSection title={t('settings.sections.walking')}>
      <SettingsField label={t('settings.defaultGoal')}>
        <GoalSwitch
          label={t('settings.defaultGoal')}
          goal={goal}
          onSelect={defaultGoal => onChange({ defaultGoal })}
        />
      </SettingsField>
      <SettingsField label={t('settings.units.title')}>
        <SegmentedControl
          label={t('settings.units.title')}
          options={UNIT_SYSTEMS.map(value => ({
            value,
            label: t(`settings.units.${value}`),
          }))}
          selectedValue={selectedUnits}
          onSelect={units => onChange({ units })}
        />
      </SettingsField>
    </SettingsSection>
  );
}
