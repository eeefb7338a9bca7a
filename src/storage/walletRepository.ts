import type { SqlExecutor } from '../services/Database';

export interface Wallet {
  rays: number;
  lifetimeRays: number;
}

export async function readWallet(executor: SqlExecutor): Promise<Wallet> {
  const [wallet] = await executor.execute<Wallet>(
    'SELECT rays, lifetimeRays FROM wallet',
  );
  return wallet ?? { rays: 0, lifetimeRays: 0 };
}

export async function creditRays(
  executor: SqlExecutor,
  rayCount: number,
): Promise<void> {
  await executor.execute(
    `INSERT INTO wallet (id, rays, lifetimeRays) VALUES (1, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       rays = rays + excluded.rays,
       lifetimeRays = lifetimeRays + excluded.lifetimeRays`,
    [rayCount, rayCount],
  );
}

/** Returns false, and changes nothing, when the balance is below `rayCount`. */
export async function debitRays(
  executor: SqlExecutor,
  rayCount: number,
): Promise<boolean> {
  const updatedRows = await executor.execute(
    'UPDATE wallet SET rays = rays - ? WHERE rays >= ? RETURNING rays',
    [rayCount, rayCount],
  );
  return updatedRows.length > 0;
}
