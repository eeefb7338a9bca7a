export type Directions = object;
