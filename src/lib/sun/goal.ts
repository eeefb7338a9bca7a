export const GOALS = ['sun', 'shade'] as const;

export type Goal = (typeof GOALS)[number];
