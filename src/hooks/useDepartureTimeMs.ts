import { useStore } from 'zustand';
import { MINUTE_MS } from '../lib/time/durations';
import { useControllers } from './useControllers';

/** Returns the minute that the departure slider points at. */
export function useDepartureTimeMs(): number {
  const { deviceStatus, routePlanner } = useControllers();
  const minuteMs = useStore(deviceStatus.store, state => state.minuteMs);
  const offsetMin = useStore(
    routePlanner.store,
    state => state.departureOffsetMin,
  );
  return minuteMs + offsetMin * MINUTE_MS;
}
