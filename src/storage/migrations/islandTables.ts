export const ISLAND_TABLES: string[] = [];
