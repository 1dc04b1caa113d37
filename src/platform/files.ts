import { decode } from 'js-base64';
import RNFS from 'react-native-fs';
import type { Files } from '../services/files';
import { TIMEOUT_MS } from '../services/network';

const PROGRESS_MS = 200;

const folder = `${RNFS.DocumentDirectoryPath}/downloads`;
const pathOf = (name: string) => `${folder}/${name}`;
// Apple asks that what can be downloaded again stays out of backups.
const makeFolder = () => RNFS.mkdir(folder, { NSURLIsExcludedFromBackupKey: true });

export const files: Files = {
  list: () => makeFolder().then(() => RNFS.readdir(folder)),
  async download(url, name, onBytes) {
    await makeFolder();
    const { jobId, promise } = RNFS.downloadFile({
      fromUrl: url,
      toFile: pathOf(name),
      // The defaults are 5 s and 15 s.
      connectionTimeout: TIMEOUT_MS,
      readTimeout: TIMEOUT_MS,
      progressInterval: PROGRESS_MS,
      // iOS reports no progress to a caller that has no `begin`.
      begin: () => onBytes(0),
      progress: ({ bytesWritten }) => onBytes(bytesWritten),
    });
    return { status: promise.then(({ statusCode }) => statusCode), stop: () => RNFS.stopDownload(jobId) };
  },
  uriOf: async name => `file://${pathOf(name)}`,
  sizeOf: async name => (await RNFS.stat(pathOf(name))).size,
  sha256Of: name => RNFS.hash(pathOf(name), 'sha256'),
  // The library's own 'utf8' goes byte by byte in JavaScript, which would slow each launch.
  readText: name => RNFS.readFile(pathOf(name), 'base64').then(decode),
  remove: name => RNFS.unlink(pathOf(name)),
};
