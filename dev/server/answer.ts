import type { ServerResponse } from 'node:http';
import { setTimeout as wait } from 'node:timers/promises';
import type { Fault } from './behaviour';

const LOGIN_PAGE = '<!doctype html><title>Station Wi-Fi</title><h1>Sign in to continue</h1>';
export const LOGIN_NAME = 'login';

async function sendInParts(response: ServerResponse, body: Buffer, partBytes: number, partMs: number) {
  for (let sent = 0; sent < body.length && !response.destroyed; sent += partBytes) {
    response.write(body.subarray(sent, sent + partBytes));
    await wait(partMs);
  }
  response.end();
}

/** How each fault sends a file. */
export const answers: Record<Fault, (response: ServerResponse, body: Buffer) => unknown> = {
  none: (response, body) => response.end(body),
  slow: (response, body) => sendInParts(response, body, Math.ceil(body.length / 20), 200),
  trickle: (response, body) => sendInParts(response, body, 1, 1000),
  corrupt: (response, body) => response.end(Buffer.from(body).reverse()),
  cut: (response, body) =>
    response
      .writeHead(200, { 'Content-Length': body.length })
      .write(body.subarray(0, body.length / 2), () => response.socket?.end()),
  huge: response => response.end(Buffer.alloc(21 * 1024 * 1024, ' ')),
  login: response => response.setHeader('Content-Type', 'text/html').end(LOGIN_PAGE),
  redirect: response => response.writeHead(302, { Location: `/${LOGIN_NAME}` }).end(),
  notFound: response => response.writeHead(404).end(),
  error: response => response.writeHead(500).end(),
  hang: () => {},
};
