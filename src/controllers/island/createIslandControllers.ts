import { createIslandController } from './islandController';

export async function createIslandControllers(
  dependencies: Parameters<typeof createIslandController>[0],
) {
  return { island: await createIslandController(dependencies) };
}
