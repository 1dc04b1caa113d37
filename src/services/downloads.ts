import uuid from 'react-native-uuid';
import { services } from '.';
import { SILENCE_MS } from './network';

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

interface Request<T> {
  url: string;
  maxBytes: number;
  onBytes?(received: number): void;
  /** Takes the new file, by its name. If this throws, the file is discarded. */
  accept(name: string): Promise<T>;
}

/** Downloads to a new file. Rejects on silence, on any status but 200, and once `maxBytes` is passed. */
export async function download<T>({ url, maxBytes, onBytes, accept }: Request<T>): Promise<T> {
  const { files } = services();
  const name = `${RUN}-${++count}-${url.split('/').pop()}`;
  try {
    const status = await transfer(url, name, maxBytes, onBytes);
    if (status !== 200) throw new Error(`${url} gave status ${status}.`);
    if ((await files.sizeOf(name)) > maxBytes) throw tooLarge(url, maxBytes);
    return await accept(name);
  } catch (error) {
    await discard(name);
    throw error;
  }
}

export const tooLarge = (url: string, maxBytes: number) => new Error(`${url} is over ${maxBytes} bytes.`);

async function transfer(url: string, name: string, maxBytes: number, onBytes?: (received: number) => void) {
  let giveUp: ((reason: Error) => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  function listen() {
    clearTimeout(timer);
    timer = setTimeout(() => giveUp?.(new Error(`${url} fell silent.`)), SILENCE_MS);
  }

  const job = await services().files.download(url, name, received => {
    if (!giveUp) return;
    if (received > maxBytes) return giveUp(tooLarge(url, maxBytes));
    listen();
    onBytes?.(received);
  });
  try {
    return await new Promise<number>((resolve, reject) => {
      giveUp = reject;
      listen();
      job.status.then(resolve, reject);
    });
  } catch (error) {
    job.stop();
    throw error;
  } finally {
    giveUp = undefined;
    clearTimeout(timer);
  }
}
