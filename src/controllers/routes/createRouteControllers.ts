export async function createRouteControllers(_dependencies: object) {
  return {};
}
