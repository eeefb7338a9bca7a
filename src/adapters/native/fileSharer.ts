import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { FileSharer } from '../../services/FileSharer';

/** Android's FileProvider exposes the cache directory, but not the documents directory. */
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

/** A shared file stays until `deleteFiles`: Android's target reads it after `share` resolves. */
export const fileSharer: FileSharer = {
  async createJsonFile(fileName) {
    const path = `${EXPORT_DIRECTORY}/${fileName}`;
    await mkdir(EXPORT_DIRECTORY);
    await writeFile(path, '');
    return {
      appendText: text => appendFile(path, text),
      async share() {
        const { success } = await Share.open({
          url: `file://${path}`,
          type: 'application/json',
          failOnCancel: false,
        });
        return success;
      },
    };
  },
  async deleteFiles() {
    if (await exists(EXPORT_DIRECTORY)) {
      await unlink(EXPORT_DIRECTORY);
    }
  },
};
