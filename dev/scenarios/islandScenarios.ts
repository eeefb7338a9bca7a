import type { Scenario } from './scenario';

export const ISLAND_SCENARIOS = {} satisfies Record<string, Scenario>;
