import type { Directions } from '../services/Directions';

export function createOnDeviceDirections(): Directions {
  return {};
}
