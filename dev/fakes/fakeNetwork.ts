import { createStore } from 'zustand/vanilla';
import type { Connectivity } from '../../src/services/device';
import {
  ServiceError,
  type ServiceErrorKind,
} from '../../src/services/ServiceError';

export const REMOTE_SERVICE_NAMES = [
  'baseMap',
  'buildings',
  'streets',
  'geocoder',
  'weather',
  'billing',
] as const;

export type RemoteServiceName = (typeof REMOTE_SERVICE_NAMES)[number];

interface NetworkState {
  isOnline: boolean;
  latencyMs: number;
  failures: Partial<Record<RemoteServiceName, ServiceErrorKind>>;
}

/** Creates the Connectivity fake, which also delays and fails the fake remote services. */
export function createFakeNetwork() {
  const store = createStore<NetworkState>(() => ({
    isOnline: true,
    latencyMs: 0,
    failures: {},
  }));
  const connectivity: Connectivity = {
    isOnline: () => store.getState().isOnline,
    subscribe: listener =>
      store.subscribe(({ isOnline }, previous) => {
        if (isOnline !== previous.isOnline) {
          listener(isOnline);
        }
      }),
  };
  return {
    ...connectivity,
    store,
    setOnline: (isOnline: boolean) => store.setState({ isOnline }),
    setLatencyMs: (latencyMs: number) => store.setState({ latencyMs }),
    setFailure: (
      serviceName: RemoteServiceName,
      kind: ServiceErrorKind | undefined,
    ) =>
      store.setState(({ failures }) => ({
        failures: { ...failures, [serviceName]: kind },
      })),
    /** Resolves after the latency, or rejects as a request to `serviceName` would. */
    async simulateRequest(serviceName: RemoteServiceName): Promise<void> {
      const { latencyMs } = store.getState();
      if (latencyMs > 0) {
        await new Promise<void>(resolve => setTimeout(resolve, latencyMs));
      }
      const { isOnline, failures } = store.getState();
      const kind = isOnline ? failures[serviceName] : 'offline';
      if (kind) {
        throw new ServiceError(kind, `Simulated ${kind} for ${serviceName}`);
      }
    },
  };
}

export type FakeNetwork = ReturnType<typeof createFakeNetwork>;
