import type { MapRenderer } from '../../src/services/MapRenderer';

export const FakeMapRenderer: MapRenderer = () => null;
