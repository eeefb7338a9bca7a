export const CachesDirectoryPath = '/caches';
export const DocumentDirectoryPath = '/documents';

/** Contents by path. A directory has null. */
export const entries = new Map<string, string | null>();

export const exists = async (path: string) => entries.has(path);

export const mkdir = jest.fn(async (path: string) => {
  entries.set(path, null);
});

export async function writeFile(path: string, text: string): Promise<void> {
  if (!entries.has(path.slice(0, path.lastIndexOf('/')))) {
    throw new Error(`ENOENT: no parent directory for ${path}`);
  }
  entries.set(path, text);
}

export const appendFile = (path: string, text: string) =>
  writeFile(path, (entries.get(path) ?? '') + text);

export async function unlink(path: string): Promise<void> {
  if (!entries.has(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
  [...entries.keys()]
    .filter(entryPath => entryPath.startsWith(path))
    .forEach(entryPath => entries.delete(entryPath));
}
