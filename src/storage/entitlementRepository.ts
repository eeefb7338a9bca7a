import {
  entitlementSchema,
  NO_ENTITLEMENT,
  type Entitlement,
} from '../lib/entitlement/entitlement';
import type { KeyValueStore } from '../services/device';
import { readJsonRecord } from './jsonRecord';

const ENTITLEMENT_KEY = 'entitlement';

export async function readEntitlement(
  keyValueStore: KeyValueStore,
): Promise<Entitlement> {
  const stored = await readJsonRecord(
    keyValueStore,
    ENTITLEMENT_KEY,
    entitlementSchema,
  );
  return stored ?? NO_ENTITLEMENT;
}

export function writeEntitlement(
  keyValueStore: KeyValueStore,
  entitlement: Entitlement,
): Promise<void> {
  return keyValueStore.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement));
}
