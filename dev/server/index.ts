import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import * as v from 'valibot';
import { answers, LOGIN_NAME } from './answer';
import { behaviourSchema, TARGETS, type Behaviour } from './behaviour';
import { folderFile, releasedFile } from './hosted';

const HEADERS = new Map([
  ['Access-Control-Allow-Origin', '*'],
  ['Access-Control-Allow-Headers', 'Content-Type'],
  ['Cache-Control', 'no-store'],
]);

/** With `folder`, the files of that published folder are served. It cannot be set over HTTP. */
type Settings = Behaviour & { folder?: string };

/** Stands in for the dataset host and the feedback endpoint, on a free loopback port. */
export async function startServer() {
  const settings: Settings = v.getDefaults(behaviourSchema);
  const requests: string[] = [];
  const posted: unknown[] = [];

  async function respond(request: IncomingMessage, response: ServerResponse) {
    const name = String(request.url).slice(1);
    const body = request.method === 'POST' ? await json(request) : undefined;
    if (request.method === 'OPTIONS') return response.end();
    if (name === LOGIN_NAME) return answers.login(response, Buffer.alloc(0));
    if (name === 'control') {
      if (body) Object.assign(settings, v.parse(behaviourSchema, body));
      return response.end(JSON.stringify({ behaviour: settings, posted }));
    }

    requests.push(name);
    if (name === 'feedback' && body) {
      posted.push(body);
      return answers[settings.feedback](response, Buffer.from('{}'));
    }
    const target = TARGETS.find(start => name.startsWith(start));
    const file = settings.folder ? folderFile(name, settings.folder) : releasedFile(name, settings);
    return target && file ? answers[settings[target]](response, file) : response.writeHead(404).end();
  }

  const server = createServer((request, response) =>
    respond(request, response.setHeaders(HEADERS)).catch(error => response.writeHead(500).end(String(error))),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    address: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** The names asked for, in order. */
    requests,
    /** Each feedback item posted, taken or not. */
    posted,
    set(change: Partial<Settings>) {
      Object.assign(settings, change);
    },
    close: () => server.close().closeAllConnections(),
  };
}
