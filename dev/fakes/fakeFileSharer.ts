import type { FileSharer } from '../../src/services/FileSharer';
import type { FakeEnvironment } from './createFakeServices';

export function createFakeFileSharer(
  _environment: FakeEnvironment,
): FileSharer {
  return {
    createJsonFile: () => Promise.reject(new Error('No file system')),
    deleteFiles: async () => {},
  };
}
