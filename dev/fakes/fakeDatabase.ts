import pLimit from 'p-limit';
import type {
  Database,
  SqlExecutor,
  SqlValue,
} from '../../src/services/Database';

const DEADLOCK_TIMEOUT_MS = 5000;

/**
 * Wraps a real SQLite `driver` as a Database. It rejects what the phone's driver
 * mishandles: several statements in one string, a wrong parameter count, and a
 * transaction that waits for a query on the connection.
 */
export function createFakeDatabase(driver: SqlExecutor) {
  const enqueue = pLimit(1);
  let failurePattern: RegExp | null = null;

  async function runStatement<Row>(
    sql: string,
    parameters: readonly SqlValue[] = [],
  ): Promise<Row[]> {
    if (/;\s*\S/.test(sql)) {
      throw new Error(`sql holds more than one statement: ${sql}`);
    }
    if (sql.split('?').length - 1 !== parameters.length) {
      throw new Error(`${parameters.length} parameters do not match: ${sql}`);
    }
    if (failurePattern?.test(sql)) {
      throw new Error(`Simulated disk I/O error: ${sql}`);
    }
    return driver.execute<Row>(sql, parameters);
  }

  async function runTransaction<Result>(
    work: (executor: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    await driver.execute('BEGIN');
    let timer: ReturnType<typeof setTimeout> | undefined;
    const deadlock = new Promise<never>((_resolve, reject) => {
      timer = setTimeout(
        () =>
          reject(
            new Error(
              'Deadlock: work queried the connection instead of its executor',
            ),
          ),
        DEADLOCK_TIMEOUT_MS,
      );
    });
    try {
      const result = await Promise.race([
        work({ execute: runStatement }),
        deadlock,
      ]);
      await driver.execute('COMMIT');
      return result;
    } catch (error) {
      await driver.execute('ROLLBACK');
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  const database: Database = {
    execute: <Row>(sql: string, parameters?: readonly SqlValue[]) =>
      enqueue(() => runStatement<Row>(sql, parameters)),
    transaction: work => enqueue(() => runTransaction(work)),
  };

  return {
    ...database,
    /** Makes every statement that matches `pattern` reject, until set to null. */
    setFailurePattern(pattern: RegExp | null): void {
      failurePattern = pattern;
    },
    /** Runs `task` between statements and transactions. */
    runExclusively: <Result>(task: () => Result) => enqueue(task),
  };
}

export type FakeDatabase = ReturnType<typeof createFakeDatabase>;
