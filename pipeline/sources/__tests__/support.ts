import { serveSources } from '../../../dev/rehearsal/sourceServer';
import { callAt, readSeconds } from '../../gtfs/times';

const servers = [];
afterEach(() => servers.splice(0).forEach(server => server.close()));

export const inJakarta = stamp => Date.parse(`${stamp}:00+07:00`);

/** A world with a still clock, whose sources give these answers. It records every request and wait. */
export async function outsideWith(answer, stamp = '2027-01-12T06:00') {
  const [requests, waits] = [[], []];
  const server = await serveSources((url, request) => {
    requests.push({ path: url.pathname + url.search, headers: request.headers });
    return answer(url);
  });
  servers.push(server);
  return {
    ...server,
    requests,
    waits,
    firstRetryMs: 0,
    deadline: new AbortController().signal,
    now: () => inJakarta(stamp),
    sleep: async ms => waits.push(ms),
    progress() {},
  };
}

export const json = content => ({ body: JSON.stringify(content) });

/** From "krl-du 05:00, krl-grg 05:03". */
export const callsFrom = text =>
  text.split(', ').map(call => callAt(call.split(' ')[0], readSeconds(call.split(' ')[1])));
