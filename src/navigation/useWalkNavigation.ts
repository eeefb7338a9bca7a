export function useWalkNavigation(): void {}
