/** SQLite has no boolean: bind 0 or 1. */
export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs exactly one statement and returns its rows. */
  execute<Row = unknown>(
    sql: string,
    parameters?: readonly SqlValue[],
  ): Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  /**
   * Commits when `work` resolves and rolls back when it rejects. Inside `work`,
   * use only the given executor: a query on the connection deadlocks. An error
   * thrown in `work` loses its class, so return expected outcomes as values.
   */
  transaction<Result>(
    work: (executor: SqlExecutor) => Promise<Result>,
  ): Promise<Result>;
}
