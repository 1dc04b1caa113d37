import { createHash } from 'node:crypto';
import type { HostedFile } from '../../src/transit/dataset/manifest';

/** A file's entry in the manifest. */
export const describeFile = (version: string, bytes: Uint8Array): HostedFile => ({
  version,
  sha256: createHash('sha256').update(bytes).digest('hex'),
  fileSize: bytes.length,
});
