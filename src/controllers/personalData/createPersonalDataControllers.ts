export async function createPersonalDataControllers(_dependencies: object) {
  return {};
}
