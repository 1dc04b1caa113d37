import { createHash } from 'node:crypto';

const PARTS = 10;
const wait = ms => new Promise(resolve => setTimeout(resolve, ms));
const never = () => new Promise(() => {});

/**
 * react-native-fs as its Downloader.java and Downloader.m behave, over `phone.disk`.
 * `phone.answer(url)` gives `{ status, body, partMs, cut, hang }`.
 */
export function nativeFs(phone) {
  const { disk, os } = phone;
  const stopped = new Set();
  let jobs = 0;

  async function read(path) {
    await phone.step();
    if (!disk.has(path)) throw new Error(`ENOENT: ${path}`);
    return disk.get(path);
  }

  async function transfer(jobId, { fromUrl, toFile, begin, progress, readTimeout = 15_000 }) {
    await phone.step();
    const { status = 200, body, partMs, cut, hang } = phone.answer(fromUrl);
    if (hang) return never();
    if (status !== 200) return { statusCode: status };

    for (let part = 1; part <= PARTS; part++) {
      if (partMs) await wait(Math.min(partMs, readTimeout));
      if (partMs > readTimeout) throw new Error('timeout');
      if (stopped.has(jobId) || (cut && part > PARTS / 2)) {
        if (os === 'ios') return never();
        throw new Error('Download has been aborted');
      }
      if (part === PARTS / 2) await phone.step();
      if (phone.diskFull) throw new Error('ENOSPC');
      const received = body.subarray(0, Math.ceil((body.length * part) / PARTS));
      phone.bytesReceived = received.length;
      if (os === 'android') disk.set(toFile, received);
      if (part === 1) begin?.({ jobId, statusCode: status });
      if (os === 'android' || (begin && part > 1)) progress?.({ jobId, bytesWritten: received.length });
    }
    disk.set(toFile, body);
    return { statusCode: status };
  }

  return {
    DocumentDirectoryPath: phone.documents,
    mkdir: async () => {},
    readdir: async folder => [...disk.keys()].map(path => path.slice(folder.length + 1)),
    stat: async path => ({ size: (await read(path)).length }),
    hash: async (path, algorithm) =>
      createHash(algorithm)
        .update(await read(path))
        .digest('hex'),
    readFile: async (path, encoding) => (await read(path)).toString(encoding),
    unlink: path => read(path).then(() => disk.delete(path)),
    downloadFile: options => ({ jobId: ++jobs, promise: transfer(jobs, options) }),
    stopDownload: jobId => stopped.add(jobId),
  };
}
