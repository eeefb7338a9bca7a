import type { Scenario } from './scenario';

export const HISTORY_SCENARIOS = {} satisfies Record<string, Scenario>;
