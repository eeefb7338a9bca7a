/** A Web Mercator tile at zoom 15. */
export interface TileAddress {
  x: number;
  y: number;
}
