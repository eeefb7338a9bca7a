/** Collects the cleanups of the controllers' subscriptions to services. */
export interface Lifetime {
  addCleanup(cleanup: () => void): void;
  dispose(): void;
}

export function createLifetime(): Lifetime {
  const cleanups: (() => void)[] = [];
  return {
    addCleanup: cleanup => cleanups.push(cleanup),
    dispose: () => cleanups.splice(0).forEach(cleanup => cleanup()),
  };
}
