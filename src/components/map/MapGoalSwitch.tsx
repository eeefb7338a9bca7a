import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useControllers } from '../../hooks/useControllers';
import { GoalSwitch } from '../common/GoalSwitch';

/** The Sun/Shade switch that floats over a map. */
export function MapGoalSwitch() {
  const { t } = useTranslation();
  const { goalSwitch } = useControllers();
  const goal = useStore(goalSwitch.store, state => state.goal);
  return (
    <GoalSwitch
      isFloating
      label={t('map.goalLabel')}
      goal={goal}
      onSelect={goalSwitch.setGoal}
    />
  );
}
