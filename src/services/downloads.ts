import uuid from 'react-native-uuid';
import { services } from '.';

/** Starts the name of each file that this run of the app downloads, so that none lands on another. */
const RUN = uuid.v4();
let count = 0;

/** A file that will not go now goes with the leftovers at the next launch. */
export async function discard(name: string) {
  await Promise.allSettled([services().files.remove(name)]);
}

/** Removes what earlier runs left behind. Downloads under way are this run's, and so are safe. */
export async function discardLeftovers(inUse: (string | undefined)[]) {
  const { files } = services();
  const names = await files.list().catch(() => []);
  await Promise.all(names.filter(name => !name.startsWith(RUN) && !inUse.includes(name)).map(discard));
}

/** Whether a file is there, and still as it arrived. */
export async function isIntact(name: string, sha256: string): Promise<boolean> {
  const { files } = services();
  return (await files.sha256Of(name).catch(() => undefined)) === sha256;
}

interface Transfer {
  url: string;
  maxBytes: number;
  signal: AbortSignal;
  onBytes?(received: number): void;
}

/**
 * Downloads to a new file, and hands `accept` its name. Rejects when the signal aborts, on any status but
 * 200, once `maxBytes` is passed, and if `accept` does. Then no file is left.
 */
export async function download<T>(request: Transfer, accept: (name: string) => Promise<T>): Promise<T> {
  const { url, maxBytes } = request;
  const name = `${RUN}-${++count}-${url.split('/').pop()}`;
  try {
    const status = await transfer(request, name);
    if (status !== 200) throw new Error(`${url} gave status ${status}.`);
    if ((await services().files.sizeOf(name)) > maxBytes) throw tooLarge(url, maxBytes);
    return await accept(name);
  } catch (error) {
    await discard(name);
    throw error;
  }
}

export const tooLarge = (url: string, maxBytes: number) => new Error(`${url} is over ${maxBytes} bytes.`);

async function transfer({ url, maxBytes, signal, onBytes }: Transfer, name: string) {
  let giveUp: ((reason: Error) => void) | undefined;
  const job = await services().files.download(url, name, received => {
    if (!giveUp) return;
    if (received > maxBytes) return giveUp(tooLarge(url, maxBytes));
    onBytes?.(received);
  });
  try {
    return await new Promise<number>((resolve, reject) => {
      giveUp = reject;
      const abandon = () => reject(new Error(`${url} was given up.`));
      if (signal.aborted) abandon();
      signal.addEventListener('abort', abandon);
      job.status.then(resolve, reject);
    });
  } catch (error) {
    job.stop();
    throw error;
  } finally {
    giveUp = undefined;
  }
}
