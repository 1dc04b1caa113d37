import * as v from 'valibot';
import { services } from '.';
import { MANIFEST_FILE, manifestSchema, type HostedFile, type Manifest } from '../transit/dataset/manifest';
import { discard, download, isIntact, tooLarge } from './downloads';

const MAX_MANIFEST_BYTES = 64 * 1024;

interface FileRequest {
  hostedName: string;
  expected: HostedFile;
  maxBytes: number;
  signal: AbortSignal;
  onProgress?(share: number): void;
}

export interface DatasetHost {
  manifest(signal: AbortSignal): Promise<Manifest>;
  /**
   * Downloads a file, and hands `install` its name on the phone once its size and hash are the
   * manifest's. If any of that throws, no file is left.
   */
  fetchFile(request: FileRequest, install: (name: string) => Promise<void>): Promise<void>;
}

/** `address` is that of the folder that holds the manifest. */
export function createDatasetHost(address: string): DatasetHost {
  const urlOf = (hostedName: string) => `${address.replace(/\/+$/, '')}/${hostedName}`;
  return {
    manifest: signal =>
      download({ url: urlOf(MANIFEST_FILE), maxBytes: MAX_MANIFEST_BYTES, signal }, async name => {
        const manifest = v.parse(manifestSchema, JSON.parse(await services().files.readText(name)));
        await discard(name);
        return manifest;
      }),

    async fetchFile({ hostedName, expected: { fileSize, sha256 }, maxBytes, signal, onProgress }, install) {
      const url = urlOf(hostedName);
      if (fileSize > maxBytes) throw tooLarge(url, maxBytes);
      const onBytes = (received: number) => onProgress?.(received / fileSize);
      await download({ url, maxBytes: fileSize, signal, onBytes }, async name => {
        const whole = (await services().files.sizeOf(name)) === fileSize && (await isIntact(name, sha256));
        if (!whole) throw new Error(`${url} is not the file that the manifest describes.`);
        await install(name);
      });
    },
  };
}
