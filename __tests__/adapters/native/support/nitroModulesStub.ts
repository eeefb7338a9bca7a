import initSqlJs, { type Database, type SqlValue } from 'sql.js';

let connection: Promise<Database> | undefined;
let openedConnection: Database;

function execute(_name: string, sql: string, parameters: SqlValue[] = []) {
  const [result] = openedConnection.exec(sql, parameters);
  const results = (result?.values ?? []).map(values =>
    Object.fromEntries(
      result.columns.map((column, index) => [column, values[index]]),
    ),
  );
  return { results };
}

/** The native half of react-native-nitro-sqlite on sql.js. The driver's own queue runs above it. */
export const nativeSqlite = {
  open: jest.fn(() => {
    connection = initSqlJs().then(sqlJs => new sqlJs.Database());
  }),
  execute,
  async executeAsync(name: string, sql: string, parameters?: SqlValue[]) {
    openedConnection = await connection!;
    return execute(name, sql, parameters);
  },
};

export const NitroModules = { createHybridObject: () => nativeSqlite };
