import { createStore } from 'zustand/vanilla';
import type { AppLifecycle } from '../../src/services/device';

export function createFakeAppLifecycle() {
  const store = createStore(() => ({ isForeground: true }));
  const appLifecycle: AppLifecycle = {
    isForeground: () => store.getState().isForeground,
    subscribe: listener =>
      store.subscribe(({ isForeground }) => listener(isForeground)),
  };
  return {
    ...appLifecycle,
    store,
    setForeground: (isForeground: boolean) => store.setState({ isForeground }),
  };
}

export type FakeAppLifecycle = ReturnType<typeof createFakeAppLifecycle>;
