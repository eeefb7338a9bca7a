import pLimit from 'p-limit';
import { toLocalDate } from '../../lib/time/localDate';
import type { Database } from '../../services/Database';
import type { AppInfo, Clock } from '../../services/device';
import type { FileSharer, SharedJsonFile } from '../../services/FileSharer';
import { listDestinations } from '../../storage/destinationRepository';
import { listAllWalks } from '../../storage/exportRepository';
import { listPlants } from '../../storage/plantRepository';
import { listTrackPoints } from '../../storage/trackPointRepository';
import { readWallet } from '../../storage/walletRepository';
import type { SettingsController } from '../core/settingsController';

const EXPORT_FORMAT_VERSION = 1;

interface Dependencies {
  appInfo: AppInfo;
  clock: Clock;
  database: Database;
  fileSharer: FileSharer;
  settings: SettingsController;
}

/** Writes the walker's data to one JSON file, holding one track in memory at a time. */
export function createExportController({
  appInfo,
  clock,
  database,
  fileSharer,
  settings,
}: Dependencies) {
  const enqueueFileWork = pLimit(1);
  let cancellation = new AbortController();

  /** Returns the document up to the opening bracket of its last member, `walks`. */
  async function serializeOpening(): Promise<string> {
    const document = JSON.stringify({
      formatVersion: EXPORT_FORMAT_VERSION,
      appVersion: appInfo.version,
      exportedAt: clock.getNowMs(),
      settings: settings.store.getState(),
      wallet: await readWallet(database),
      plants: await listPlants(database),
      recentDestinations: await listDestinations(database),
      walks: [],
    });
    return document.slice(0, -']}'.length);
  }

  async function writeFile(signal: AbortSignal): Promise<SharedJsonFile> {
    await fileSharer.deleteFiles();
    const file = await fileSharer.createJsonFile(
      `sunny-route-${toLocalDate(clock.getNowMs())}.json`,
    );
    await file.appendText(await serializeOpening());
    for (const [index, walk] of (await listAllWalks(database)).entries()) {
      if (signal.aborted) {
        break;
      }
      const track = await listTrackPoints(database, walk.id);
      const separator = index === 0 ? '\n' : ',\n';
      await file.appendText(separator + JSON.stringify({ ...walk, track }));
    }
    await file.appendText('\n]}\n');
    return file;
  }

  /** Ignores a failure, because the next export or launch tries again. */
  function deleteFilesInBackground(): void {
    enqueueFileWork(() => fileSharer.deleteFiles()).catch(() => {});
  }

  /** Leaves the file in place, because its receiver may read it after the sheet closes. */
  async function exportData(): Promise<void> {
    const { signal } = cancellation;
    try {
      const file = await enqueueFileWork(writeFile, signal);
      if (!signal.aborted) {
        await file.share();
      }
    } catch (error) {
      deleteFilesInBackground();
      throw error;
    }
  }

  deleteFilesInBackground();

  return {
    exportData,
    /** Cancels a running export and deletes every exported file. */
    reset(): Promise<void> {
      cancellation.abort();
      cancellation = new AbortController();
      return enqueueFileWork(() => fileSharer.deleteFiles());
    },
  };
}
