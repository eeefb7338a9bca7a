import pLimit from 'p-limit';
import type { Goal } from '../../lib/sun/goal';
import { toLocalDate } from '../../lib/time/localDate';
import { getWalkOutcome } from '../../lib/walk/rays';
import {
  EMPTY_TOTALS,
  type TrackPoint,
  type Walk,
  type WalkTotals,
} from '../../lib/walk/walk';
import type { Database, SqlExecutor } from '../../services/Database';
import {
  deleteWalkPlan,
  getPlanColumns,
  writeWalkPlan,
  type WalkPlan,
} from '../../storage/activeWalkRepository';
import { generateUuid } from '../../storage/generateUuid';
import { updateStreakStarts } from '../../storage/streakRepository';
import {
  deleteTrackPoints,
  insertTrackPoints,
} from '../../storage/trackPointRepository';
import { insertUnreadSummary } from '../../storage/unreadSummaryRepository';
import {
  insertWalk,
  readWalk,
  sumRaysOnDate,
  updateWalk,
} from '../../storage/walkRepository';
import { creditRays } from '../../storage/walletRepository';

export interface WalkRequest extends WalkPlan {
  goal: Goal;
}

interface WalkEnding {
  endedAt: number;
  totals: WalkTotals;
  isAutomatic: boolean;
}

export function storeNewWalk(
  database: Database,
  request: WalkRequest,
  startedAt: number,
): Promise<Walk> {
  return database.transaction(async executor => {
    const walk: Walk = {
      id: await generateUuid(executor),
      startedAt,
      endedAt: null,
      localDate: toLocalDate(startedAt),
      goal: request.goal,
      ...getPlanColumns(request),
      ...EMPTY_TOTALS,
      raysEarned: 0,
      weatherTempC: null,
      weatherCondition: null,
      cloudCoverPct: null,
      status: 'active',
    };
    await insertWalk(executor, walk);
    await writeWalkPlan(executor, walk.id, request);
    return walk;
  });
}

/** Does nothing unless the walk is active, so a second call credits nothing. */
async function writeEnding(
  executor: SqlExecutor,
  walkId: string,
  { endedAt, totals, isAutomatic }: WalkEnding,
): Promise<void> {
  const walk = await readWalk(executor, walkId);
  if (walk?.status !== 'active') {
    return;
  }
  const priorRays = await sumRaysOnDate(executor, walk.localDate);
  const outcome = getWalkOutcome({ ...walk, ...totals }, endedAt, priorRays);
  await updateWalk(executor, walkId, { ...totals, ...outcome, endedAt });
  await updateStreakStarts(executor, walk.localDate);
  await creditRays(executor, outcome.raysEarned);
  await deleteWalkPlan(executor, walkId);
  await insertUnreadSummary(executor, { walkId, isAutomatic });
  if (outcome.status === 'discarded') {
    await deleteTrackPoints(executor, walkId);
  }
}

/** Creates the write buffer of one walk. What a failed write held stays for the next one. */
export function createWalkWriter(database: Database, walkId: string) {
  const enqueue = pLimit(1);
  const pendingPoints: TrackPoint[] = [];
  let pendingTotals: WalkTotals | null = null;
  let pendingPlan: WalkPlan | null = null;

  async function writePending(): Promise<void> {
    const [points, totals, plan] = [
      [...pendingPoints],
      pendingTotals,
      pendingPlan,
    ];
    if (points.length === 0 && plan === null) {
      return;
    }
    await database.transaction(async executor => {
      await insertTrackPoints(executor, walkId, points);
      if (totals !== null) {
        await updateWalk(executor, walkId, totals);
      }
      if (plan !== null) {
        await writeWalkPlan(executor, walkId, plan);
      }
    });
    pendingPoints.splice(0, points.length);
    pendingPlan = pendingPlan === plan ? null : pendingPlan;
  }

  return {
    addPoints(points: readonly TrackPoint[], totals: WalkTotals): void {
      pendingPoints.push(...points);
      pendingTotals = totals;
    },
    setPlan(plan: WalkPlan): void {
      pendingPlan = plan;
    },
    flush: () => enqueue(writePending),
    /** Flushes, then writes the walk and the wallet in one transaction. */
    finish: (ending: WalkEnding) =>
      enqueue(async () => {
        await writePending();
        await database.transaction(executor =>
          writeEnding(executor, walkId, ending),
        );
      }),
    /** Drops the buffer and resolves once no write is running. */
    discard(): Promise<void> {
      pendingPoints.length = 0;
      pendingPlan = null;
      return enqueue(() => {});
    },
  };
}

export type WalkWriter = ReturnType<typeof createWalkWriter>;
