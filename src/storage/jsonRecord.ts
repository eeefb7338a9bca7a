import type { ZodType } from 'zod';
import type { KeyValueStore } from '../services/device';

/** Returns the JSON value stored at `key`, or null when it is absent or fails `schema`. */
export async function readJsonRecord<Value>(
  keyValueStore: KeyValueStore,
  key: string,
  schema: ZodType<Value>,
): Promise<Value | null> {
  const json = await keyValueStore.getItem(key);
  try {
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
