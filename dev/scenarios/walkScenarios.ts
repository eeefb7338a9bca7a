import type { Scenario } from './scenario';

export const WALK_SCENARIOS = {} satisfies Record<string, Scenario>;
