export const TILE_TABLES: string[] = [];
