import { z } from 'zod';
import type { KeyValueStore } from '../services/device';
import { readJsonRecord } from './jsonRecord';

const ENABLED_AT_KEY = 'reminderEnabledAt';

export async function readReminderEnabledAt(
  keyValueStore: KeyValueStore,
): Promise<number> {
  return (await readJsonRecord(keyValueStore, ENABLED_AT_KEY, z.number())) ?? 0;
}

export function writeReminderEnabledAt(
  keyValueStore: KeyValueStore,
  enabledAt: number,
): Promise<void> {
  return keyValueStore.setItem(ENABLED_AT_KEY, JSON.stringify(enabledAt));
}
