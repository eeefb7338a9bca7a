import type { TrackPoint } from '../lib/walk/walk';
import type { SqlExecutor } from '../services/Database';

const PAGE_SIZE = 1000;
const COLUMNS = 't, lat, lon, accuracyM, speedMps, inSun, isQualified';

export interface StoredTrackPoint extends TrackPoint {
  id: number;
}

type TrackPointRow = Omit<StoredTrackPoint, 'inSun' | 'isQualified'> & {
  inSun: number | null;
  isQualified: number;
};

function toTrackPoint(row: TrackPointRow): StoredTrackPoint {
  return {
    ...row,
    inSun: row.inSun === null ? null : row.inSun === 1,
    isQualified: row.isQualified === 1,
  };
}

export async function insertTrackPoints(
  executor: SqlExecutor,
  walkId: string,
  points: readonly TrackPoint[],
): Promise<void> {
  for (const point of points) {
    await executor.execute(
      `INSERT INTO trackPoints (walkId, ${COLUMNS})
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        walkId,
        point.t,
        point.lat,
        point.lon,
        point.accuracyM,
        point.speedMps,
        point.inSun === null ? null : Number(point.inSun),
        Number(point.isQualified),
      ],
    );
  }
}

/** Returns the next points after `afterId` in arrival order. An empty page ends the track. */
async function listTrackPointPage(
  executor: SqlExecutor,
  walkId: string,
  afterId = 0,
): Promise<StoredTrackPoint[]> {
  const rows = await executor.execute<TrackPointRow>(
    `SELECT id, ${COLUMNS} FROM trackPoints WHERE walkId = ? AND id > ?
     ORDER BY id LIMIT ?`,
    [walkId, afterId, PAGE_SIZE],
  );
  return rows.map(toTrackPoint);
}

export async function listTrackPoints(
  executor: SqlExecutor,
  walkId: string,
): Promise<StoredTrackPoint[]> {
  const points: StoredTrackPoint[] = [];
  let page;
  do {
    page = await listTrackPointPage(executor, walkId, points.at(-1)?.id);
    points.push(...page);
  } while (page.length === PAGE_SIZE);
  return points;
}

export async function readLastTrackPoint(
  executor: SqlExecutor,
  walkId: string,
): Promise<StoredTrackPoint | null> {
  const [row] = await executor.execute<TrackPointRow>(
    `SELECT id, ${COLUMNS} FROM trackPoints WHERE walkId = ?
     ORDER BY id DESC LIMIT 1`,
    [walkId],
  );
  return row ? toTrackPoint(row) : null;
}

export async function deleteTrackPoints(
  executor: SqlExecutor,
  walkId: string,
): Promise<void> {
  await executor.execute('DELETE FROM trackPoints WHERE walkId = ?', [walkId]);
}
