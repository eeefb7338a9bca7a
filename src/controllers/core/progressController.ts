import { createStore } from 'zustand/vanilla';
import { RECENT_WALK_WINDOW_MS } from '../../lib/island/companion';
import type { Walk } from '../../lib/walk/walk';
import type { Database } from '../../services/Database';
import type { Clock } from '../../services/device';
import {
  listWalksEndedSince,
  readLastWalkEndMs,
} from '../../storage/walkRepository';
import { readWallet, type Wallet } from '../../storage/walletRepository';

export interface ProgressState {
  wallet: Wallet;
  /** Completed walks within RECENT_WALK_WINDOW_MS of the last reload. */
  recentWalks: Walk[];
  lastWalkAt: number | null;
}

interface Dependencies {
  clock: Clock;
  database: Database;
}

/** Publishes what the walker has earned. Whoever writes walks calls `reload`. */
export async function createProgressController({
  clock,
  database,
}: Dependencies) {
  async function readProgress(): Promise<ProgressState> {
    const sinceMs = clock.getNowMs() - RECENT_WALK_WINDOW_MS;
    return {
      wallet: await readWallet(database),
      recentWalks: await listWalksEndedSince(database, sinceMs),
      lastWalkAt: await readLastWalkEndMs(database),
    };
  }

  const initialProgress = await readProgress();
  const store = createStore(() => initialProgress);
  return {
    store,
    reload: async () => store.setState(await readProgress()),
    /** For a caller that read `wallet` in the transaction that changed it. */
    publishWallet: (wallet: Wallet) => store.setState({ wallet }),
  };
}

export type ProgressController = Awaited<
  ReturnType<typeof createProgressController>
>;
