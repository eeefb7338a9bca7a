import type { Walk } from '../../lib/walk/walk';
import { getWalkedRuns, type WalkedRun } from '../../lib/walk/walkedLine';
import type { Database } from '../../services/Database';
import { listTrackPoints } from '../../storage/trackPointRepository';
import { readWalk } from '../../storage/walkRepository';

export interface WalkSummary {
  walk: Walk;
  runs: WalkedRun[];
}

export function createWalkSummaryReader({ database }: { database: Database }) {
  return {
    async readSummary(walkId: string): Promise<WalkSummary> {
      const walk = await readWalk(database, walkId);
      if (walk === null) {
        throw new Error(`No walk has the id ${walkId}`);
      }
      const points = await listTrackPoints(database, walkId);
      return { walk, runs: getWalkedRuns(points) };
    },
  };
}
