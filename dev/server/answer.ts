import type { ServerResponse } from 'node:http';
import { setTimeout as wait } from 'node:timers/promises';
import type { Fault } from './behaviour';

const LOGIN_PAGE = '<!doctype html><title>Station Wi-Fi</title><h1>Sign in to continue</h1>';
const SLOW_PARTS = 20;
const SLOW_PART_MS = 200;

/** How each fault sends a file. */
export const answers: Record<Fault, (response: ServerResponse, body: Buffer) => unknown> = {
  none: (response, body) => response.end(body),
  async slow(response, body) {
    const part = Math.ceil(body.length / SLOW_PARTS);
    for (let sent = 0; sent < body.length && !response.destroyed; sent += part) {
      response.write(body.subarray(sent, sent + part));
      await wait(SLOW_PART_MS);
    }
    response.end();
  },
  corrupt: (response, body) => response.end(Buffer.from(body).reverse()),
  cut: (response, body) =>
    response
      .writeHead(200, { 'Content-Length': body.length })
      .write(body.subarray(0, body.length / 2), () => response.socket?.end()),
  huge: response => response.end(Buffer.alloc(21 * 1024 * 1024, ' ')),
  login: response => response.setHeader('Content-Type', 'text/html').end(LOGIN_PAGE),
  notFound: response => response.writeHead(404).end(),
  error: response => response.writeHead(500).end(),
  hang: () => {},
};
