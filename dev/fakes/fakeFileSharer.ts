import { createStore } from 'zustand/vanilla';
import type { FileSharer } from '../../src/services/FileSharer';

export interface FakeFile {
  name: string;
  /** One entry per appendText call. */
  chunks: string[];
}

interface FileSharerState {
  files: FakeFile[];
  /** The file that the share sheet last received. */
  sharedFile: FakeFile | null;
  isDiskFull: boolean;
}

export function createFakeFileSharer() {
  const store = createStore<FileSharerState>(() => ({
    files: [],
    sharedFile: null,
    isDiskFull: false,
  }));
  const fileSharer: FileSharer = {
    async createJsonFile(name) {
      const file: FakeFile = { name, chunks: [] };
      store.setState(({ files }) => ({ files: [...files, file] }));
      return {
        async appendText(text) {
          if (store.getState().isDiskFull) {
            throw new Error(`Simulated full disk while writing ${name}`);
          }
          file.chunks.push(text);
        },
        async share() {
          store.setState({ sharedFile: file });
          return true;
        },
      };
    },
    deleteFiles: async () => store.setState({ files: [], sharedFile: null }),
  };
  return {
    ...fileSharer,
    store,
    setDiskFull: (isDiskFull: boolean) => store.setState({ isDiskFull }),
  };
}
