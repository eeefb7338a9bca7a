export async function createIslandControllers(_dependencies: object) {
  return {};
}
