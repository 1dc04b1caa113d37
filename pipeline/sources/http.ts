import type { GenericSchema } from 'valibot';
import { readJson } from './shape';
import type { Outside } from './source';

const TIMEOUT_MS = 60_000;
/** About 10 times the largest answer today. */
const MAX_MEGABYTES = 30;
const BACKOFF_SECONDS = [2, 4, 8, 16, 32];
const LONGEST_WAIT_SECONDS = 120;

type Waiting = Pick<Outside, 'now' | 'sleep' | 'progress'>;
type Headers = Record<string, string>;

async function textOf({ body }: Response): Promise<string> {
  let size = 0;
  const limit = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, output) {
      size += chunk.length;
      if (size > MAX_MEGABYTES * 1e6) throw new Error(`the answer is over ${MAX_MEGABYTES} MB`);
      output.enqueue(chunk);
    },
  });
  return new Response(body?.pipeThrough(limit)).text();
}

/** Retry-After is either seconds or a date. */
function secondsAsked(response: Response, now: number): number {
  const after = response.headers.get('retry-after') ?? '';
  return /^\d*$/.test(after) ? Number(after) : Math.ceil((Date.parse(after) - now) / 1000) || 0;
}

/** Says who is asking, waits when told to slow down, and takes any other refusal as final. */
export async function getText(outside: Waiting, url: string, headers: Headers = {}): Promise<string> {
  try {
    for (let attempt = 0; ; attempt++) {
      const response = await fetch(url, {
        headers: { 'user-agent': 'sambung-pipeline', ...headers },
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      if (response.ok) return await textOf(response);
      await response.body?.cancel();
      const wait = Math.max(BACKOFF_SECONDS[attempt] ?? Infinity, secondsAsked(response, outside.now()));
      if (response.status !== 429 || wait > LONGEST_WAIT_SECONDS) throw new Error(`HTTP ${response.status}`);
      outside.progress(`  asked to slow down: waiting ${wait} s`);
      await outside.sleep(wait * 1000);
    }
  } catch (error) {
    const { message, cause } = error as Error & { cause?: Error };
    throw new Error(`${url}: ${cause?.message || message}.`);
  }
}

export const getJson = async <S extends GenericSchema>(
  outside: Waiting,
  url: string,
  schema: S,
  headers?: Headers,
) => readJson(schema, await getText(outside, url, headers), url);
