export async function createMapControllers(_dependencies: object) {
  return {};
}
