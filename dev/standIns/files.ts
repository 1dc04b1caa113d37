import type { Files } from '../../src/services/files';
import { useConditions } from './conditions';

// The browser's Cache Storage is the disk, since it outlives a reload.
const disk = () => caches.open('sambung');
const uris: Record<string, string> = {};

async function read(name: string): Promise<Blob> {
  const file = await (await disk()).match(name);
  if (!file) throw new Error(`ENOENT: no such file, ${name}`);
  return file.blob();
}

/** Cut short, it leaves part of a file as Android does, and never settles as iOS may not. */
async function save(url: string, name: string, onBytes: (received: number) => void, signal: AbortSignal) {
  const { ok, status, body } = await fetch(url, { signal });
  if (!ok || !body) return status;
  if (useConditions.getState().diskFull) throw new Error('ENOSPC: no space left on device');

  let file = new Blob();
  function write(chunk: Uint8Array<ArrayBuffer>) {
    if (!useConditions.getState().online) throw new Error('The network connection was lost.');
    file = new Blob([file, chunk]);
    onBytes(file.size);
  }
  const [transfer] = await Promise.allSettled([body.pipeTo(new WritableStream({ write }))]);
  signal.throwIfAborted();
  await (await disk()).put(name, new Response(file));
  return transfer.status === 'fulfilled' ? status : new Promise<never>(() => {});
}

export const files: Files = {
  list: async () => (await (await disk()).keys()).map(({ url }) => new URL(url).pathname.slice(1)),
  async download(url, name, onBytes) {
    const stopper = new AbortController();
    return { status: save(url, name, onBytes, stopper.signal), stop: () => stopper.abort() };
  },
  uriOf: async name => (uris[name] ??= URL.createObjectURL(await read(name))),
  sizeOf: async name => (await read(name)).size,
  async sha256Of(name) {
    const digest = await crypto.subtle.digest('SHA-256', await (await read(name)).arrayBuffer());
    return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('');
  },
  readText: async name =>
    new TextDecoder('utf-8', { fatal: true }).decode(await (await read(name)).arrayBuffer()),
  async remove(name) {
    await read(name);
    await (await disk()).delete(name);
  },
};
