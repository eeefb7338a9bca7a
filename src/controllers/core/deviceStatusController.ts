import { createStore } from 'zustand/vanilla';
import { MINUTE_MS } from '../../lib/time/durations';
import type { AppLifecycle, Clock, Connectivity } from '../../services/device';
import type { Lifetime } from '../lifetime';

export interface DeviceStatus {
  nowMs: number;
  /** `nowMs` rounded down to the minute, for whatever refreshes once a minute. */
  minuteMs: number;
  isOnline: boolean;
  isForeground: boolean;
}

interface Dependencies {
  appLifecycle: AppLifecycle;
  clock: Clock;
  connectivity: Connectivity;
  lifetime: Lifetime;
}

export function createDeviceStatusController({
  appLifecycle,
  clock,
  connectivity,
  lifetime,
}: Dependencies) {
  function readStatus(): DeviceStatus {
    const nowMs = clock.getNowMs();
    return {
      nowMs,
      minuteMs: nowMs - (nowMs % MINUTE_MS),
      isOnline: connectivity.isOnline(),
      isForeground: appLifecycle.isForeground(),
    };
  }

  const store = createStore(readStatus);
  for (const source of [appLifecycle, clock, connectivity]) {
    lifetime.addCleanup(source.subscribe(() => store.setState(readStatus())));
  }
  return { store };
}

export type DeviceStatusController = ReturnType<
  typeof createDeviceStatusController
>;
