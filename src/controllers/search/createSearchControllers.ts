export async function createSearchControllers(_dependencies: object) {
  return {};
}
