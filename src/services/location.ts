import type { LocationFix } from '../lib/walk/locationFix';
import type { Unsubscribe } from './device';

export type LocationAccess =
  | 'undetermined'
  | 'precise'
  | 'approximate'
  | 'denied';

export interface Permissions {
  checkLocationAccess(): Promise<LocationAccess>;
  /** Shows the system's while-in-use prompt, if the system still allows one. */
  requestLocationAccess(): Promise<LocationAccess>;
  openSystemSettings(): Promise<void>;
}

/** 'map' favours a quick first fix; 'walk' delivers every high-accuracy fix. */
export type LocationMode = 'map' | 'walk';

export interface LocationProvider {
  /** At most one watch may exist: stop it before starting the next. */
  watchLocation(
    mode: LocationMode,
    onFix: (fix: LocationFix) => void,
  ): Unsubscribe;
}

export interface TrackingNotification {
  channelName: string;
  title: string;
  body: string;
}

/** Keeps fixes arriving while the app is in the background. */
export interface BackgroundTracking {
  /** Resolves to false when the system will not keep tracking. */
  start(notification: TrackingNotification): Promise<boolean>;
  /** Does nothing unless tracking is started. */
  update(notification: TrackingNotification): Promise<void>;
  stop(): Promise<void>;
}
