import { createHash } from 'node:crypto';
import { posix } from 'node:path';
import type { Platform } from '../../../scripts/phone/tools';
import type { App } from './app';
import { EMITTER } from './core';

export const BUNDLE_ID = 'id.sambung.app';
/** Where async-storage keeps the records on iOS. */
const RECORDS_FOLDER = `/Library/Application Support/${BUNDLE_ID}/async-storage/databases/sambung`;

export class Disk {
  records = new Map<string, string>();
  files = new Map<string, Buffer>();
  /** By folder. Only iOS reads this flag. */
  isExcludedFromBackup = new Map<string, boolean | undefined>();

  constructor(private platform: Platform) {}

  read(path: string): Buffer {
    const file = this.files.get(path);
    if (!file) throw new Error(`ENOENT: ${path}`);
    return file;
  }

  /** Leaves what the system takes to a new phone. On Android, the manifest's rules name the records alone. */
  keepOnlyBackup() {
    const isIos = this.platform === 'ios';
    if (isIos && this.isExcludedFromBackup.get(RECORDS_FOLDER)) this.records.clear();
    for (const path of this.files.keys()) {
      if (!isIos || this.isExcludedFromBackup.get(posix.dirname(path))) this.files.delete(path);
    }
  }
}

/** The native modules of async-storage and react-native-fs. */
export function diskModules({ js, phone: { disk, hosts } }: App) {
  let isOpen = false;
  function openRecords() {
    if (!isOpen) disk.isExcludedFromBackup.set(RECORDS_FOLDER, true);
    isOpen = true;
    return disk.records;
  }
  return {
    RNAsyncStorage: {
      getKeys: js.promising(() => [...openRecords().keys()]),
      getValues: js.promising((_database: string, keys: string[]) =>
        keys.map(key => ({ key, value: openRecords().get(key) })),
      ),
      setValues: js.promising((_database: string, entries: Record<string, string>[]) =>
        entries.forEach(({ key, value }) => openRecords().set(key, value)),
      ),
    },
    RNFSManager: {
      ...EMITTER,
      RNFSDocumentDirectoryPath: '/Documents',
      RNFSLibraryDirectoryPath: '/Library',
      mkdir: js.promising((path: string, flags: Record<string, boolean>) =>
        disk.isExcludedFromBackup.set(path, flags.NSURLIsExcludedFromBackupKey),
      ),
      readDir: js.promising(() => [...disk.files.keys()].map(path => ({ name: posix.basename(path) }))),
      stat: js.promising((path: string) => ({ size: disk.read(path).length })),
      readFile: js.promising((path: string) => disk.read(path).toString('base64')),
      hash: js.promising((path: string, kind: string) =>
        createHash(kind).update(disk.read(path)).digest('hex'),
      ),
      unlink: js.promising((path: string) => disk.files.delete(path)),
      downloadFile: js.promising(({ fromUrl, toFile }: Record<string, string>) => {
        const body = hosts.get(fromUrl);
        if (body) disk.files.set(toFile, body);
        return { statusCode: body ? 200 : 404 };
      }),
    },
  };
}
