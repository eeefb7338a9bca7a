export const DESTINATION_TABLES: string[] = [];
