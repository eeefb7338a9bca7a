export async function createWalkControllers(_dependencies: object) {
  return {};
}
