import * as v from 'valibot';
import { services } from '.';
import { MANIFEST_FILE, manifestSchema, type HostedFile, type Manifest } from '../transit/dataset/manifest';
import { discard, download, isIntact, tooLarge } from './downloads';

const MAX_MANIFEST_BYTES = 64 * 1024;
const MAX_FILE_BYTES = 20 * 1024 * 1024;

export interface DatasetHost {
  manifest(): Promise<Manifest>;
  /**
   * Downloads a file, and hands `install` its name on the phone once its size and hash are the
   * manifest's. If any of that throws, no file is left.
   */
  fetchFile(
    hostedName: string,
    expected: HostedFile,
    install: (name: string) => Promise<void>,
    onProgress?: (share: number) => void,
  ): Promise<void>;
}

/** `address` is that of the folder that holds the manifest. */
export function createDatasetHost(address: string): DatasetHost {
  const urlOf = (hostedName: string) => `${address.replace(/\/+$/, '')}/${hostedName}`;
  return {
    manifest: () =>
      download({
        url: urlOf(MANIFEST_FILE),
        maxBytes: MAX_MANIFEST_BYTES,
        async accept(name) {
          const manifest = v.parse(manifestSchema, JSON.parse(await services().files.readText(name)));
          await discard(name);
          return manifest;
        },
      }),

    async fetchFile(hostedName, { fileSize, sha256 }, install, onProgress) {
      const url = urlOf(hostedName);
      if (fileSize > MAX_FILE_BYTES) throw tooLarge(url, MAX_FILE_BYTES);
      await download({
        url,
        maxBytes: fileSize,
        onBytes: received => onProgress?.(received / fileSize),
        async accept(name) {
          const whole = (await services().files.sizeOf(name)) === fileSize && (await isIntact(name, sha256));
          if (!whole) throw new Error(`${url} is not the file that the manifest describes.`);
          await install(name);
        },
      });
    },
  };
}
