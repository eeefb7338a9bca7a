export async function createTileControllers(_dependencies: object) {
  return {};
}
