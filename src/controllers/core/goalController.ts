import { createStore } from 'zustand/vanilla';
import type { Goal } from '../../lib/sun/goal';
import type { SettingsController } from './settingsController';

/** Holds the position of the Sun/Shade switch, which starts at the default goal. */
export function createGoalController({
  settings,
}: {
  settings: SettingsController;
}) {
  const store = createStore(() => ({
    goal: settings.store.getState().defaultGoal,
  }));
  const setGoal = (goal: Goal) => store.setState({ goal });

  settings.store.subscribe(({ defaultGoal }, previous) => {
    if (defaultGoal !== previous.defaultGoal) {
      setGoal(defaultGoal);
    }
  });
  return { store, setGoal };
}

export type GoalController = ReturnType<typeof createGoalController>;
