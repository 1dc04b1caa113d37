import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Outside } from '../../pipeline/sources/source';

export interface Answer {
  status?: number;
  headers?: Record<string, string>;
  body?: string;
}

export const addressesAt = (origin: string): Outside['addresses'] => ({
  krl: `${origin}/krl`,
  mrt: `${origin}/mrt`,
  openCopyApi: `${origin}/api`,
  openCopyFiles: `${origin}/files`,
});

/** Stands in for every source, on a free loopback port. Where `answer` gives nothing, it answers 404. */
export async function serveSources(answer: (url: URL, request: IncomingMessage) => Answer | undefined) {
  const server = createServer((request, response) => {
    const {
      status = 200,
      headers,
      body,
    } = answer(new URL(request.url ?? '/', origin), request) ?? { status: 404 };
    response.writeHead(status, headers).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin: string = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { origin, addresses: addressesAt(origin), close: () => server.close().closeAllConnections() };
}
