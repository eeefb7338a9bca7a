interface SizedEntry {
  sizeBytes: number;
}

/** Holds entries up to `maxBytes`, evicting the least recently used that is not pinned. */
export function createTileMemory<Entry extends SizedEntry>(
  maxBytes: number,
  pinnedKeys: ReadonlySet<string>,
) {
  // A Map iterates in insertion order, so its first key is the least recently used.
  const entries = new Map<string, Entry>();

  function moveToEnd(key: string, entry: Entry): void {
    entries.delete(key);
    entries.set(key, entry);
  }

  function getEntry(key: string): Entry | undefined {
    const entry = entries.get(key);
    if (entry) {
      moveToEnd(key, entry);
    }
    return entry;
  }

  function setEntry(key: string, entry: Entry): void {
    moveToEnd(key, entry);
    let totalBytes = 0;
    entries.forEach(({ sizeBytes }) => (totalBytes += sizeBytes));
    for (const [oldKey, { sizeBytes }] of entries) {
      if (totalBytes > maxBytes && !pinnedKeys.has(oldKey)) {
        entries.delete(oldKey);
        totalBytes -= sizeBytes;
      }
    }
  }

  return { getEntry, setEntry };
}
