import type { StoreApi } from 'zustand/vanilla';
import type { DeviceStatusController } from '../core/deviceStatusController';
import type { GoalController } from '../core/goalController';
import type { LocationController } from '../core/locationController';
import type { RoutePlannerState } from './routePlannerState';

export interface PlanTriggerSources {
  deviceStatus: DeviceStatusController;
  goalSwitch: GoalController;
  location: LocationController;
}

interface PlanActions {
  clear(): void;
  refreshPlan(): void;
  retry(): void;
  searchAgain(): void;
  selectTopRoute(): void;
}

/** Runs the planner's actions that follow from the time, the connection, a fix or the goal. */
export function subscribeToPlanTriggers(
  { deviceStatus, goalSwitch, location }: PlanTriggerSources,
  store: StoreApi<RoutePlannerState>,
  actions: PlanActions,
): void {
  deviceStatus.store.subscribe((device, previous) => {
    if (!device.isForeground) {
      return;
    }
    const hasResumed = !previous.isForeground;
    if (hasResumed || device.minuteMs !== previous.minuteMs) {
      actions.refreshPlan();
    }
    const mayConnectAgain =
      device.isOnline && (hasResumed || !previous.isOnline);
    if (mayConnectAgain && store.getState().failure?.kind === 'connection') {
      actions.retry();
    }
  });
  location.store.subscribe(({ fix }, previous) => {
    const { status } = store.getState();
    if (status === 'locating' || status === 'needsStart') {
      actions.searchAgain();
    } else if (status === 'idle' && fix !== null && previous.fix === null) {
      actions.clear();
    }
  });
  goalSwitch.store.subscribe(({ goal }, previous) => {
    if (goal !== previous.goal) {
      actions.selectTopRoute();
    }
  });
}
