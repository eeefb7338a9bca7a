export function StoreSheet(_props: { billing: object }) {
  return null;
}
