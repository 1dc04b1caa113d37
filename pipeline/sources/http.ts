import ky, { HTTPError } from 'ky';
import type { GenericSchema } from 'valibot';
import { readJson } from './shape';
import { MINUTES_A_SOURCE, Unavailable, type Visit } from './source';

const TIMEOUT_MS = 60_000;
/** About 10 times the largest answer today. */
const MAX_MEGABYTES = 30;
const RETRIES = 5;
const PASSING_FAULTS = [408, 429, ...Array.from({ length: 100 }, (_, i) => 500 + i)];

type Headers = Record<string, string>;

async function textOf({ body }: Response, signal: AbortSignal): Promise<string> {
  let size = 0;
  const limit = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, output) {
      size += chunk.length;
      if (size > MAX_MEGABYTES * 1e6) throw new Error(`the answer is over ${MAX_MEGABYTES} MB`);
      output.enqueue(chunk);
    },
  });
  return new Response(body?.pipeThrough(limit, { signal })).text();
}

function causeOf(error: Error, { deadline }: Visit): string {
  if (deadline.aborted) return `the source has used up its ${MINUTES_A_SOURCE} minutes`;
  if (error instanceof HTTPError) return `HTTP ${error.response.status}`;
  return (error.cause as Error | undefined)?.message || error.message;
}

/** Says who is asking, retries a passing fault no sooner than it is told to, and takes a refusal as final. */
export async function getText(visit: Visit, url: string, headers: Headers = {}): Promise<string> {
  try {
    const response = await ky(url, {
      headers: { 'user-agent': 'sambung-pipeline', ...headers },
      signal: visit.deadline,
      timeout: TIMEOUT_MS,
      retry: {
        limit: RETRIES,
        statusCodes: PASSING_FAULTS,
        retryOnTimeout: true,
        delay: attempt => visit.firstRetryMs * 2 ** (attempt - 1),
      },
      hooks: {
        beforeRetry: [({ error }) => visit.progress(`  trying again after ${causeOf(error, visit)}`)],
      },
    });
    return await textOf(response, visit.deadline);
  } catch (error) {
    throw new Unavailable(`${url}: ${causeOf(error as Error, visit)}.`);
  }
}

export const getJson = async <S extends GenericSchema>(
  visit: Visit,
  url: string,
  schema: S,
  headers?: Headers,
) => readJson(schema, await getText(visit, url, headers), url);
