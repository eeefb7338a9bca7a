export type Unsubscribe = () => void;

export interface Clock {
  getNowMs(): number;
  /** Calls `listener` about once a second. Ticks may stop in the background. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface Connectivity {
  /** An unknown state counts as online. */
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface AppInfo {
  version: string;
}
