import type { ComponentType } from 'react';

export type MapRenderer = ComponentType;
