import type { App } from './app';
import { EMITTER } from './core';

interface Body {
  string: string;
}

export const networkState = (online: boolean) => ({
  type: online ? 'cellular' : 'none',
  isConnected: online,
  isInternetReachable: online,
});

/** NetInfo's native module, and the one behind `fetch`. */
export function networkModules({ js, phone, emit }: App) {
  function post(id: number, url: string, body: Body) {
    phone.hosts.post(url, body.string);
    emit('didReceiveNetworkResponse', [id, 204, {}, url]);
    emit('didCompleteNetworkResponse', [id, '', false]);
  }

  let count = 0;
  const senders = {
    android: (_method: string, url: string, id: number, _headers: object, body: Body) => post(id, url, body),
    ios({ url, data }: { url: string; data: Body }, started: (id: number) => void) {
      started(++count);
      post(count, url, data);
    },
  };
  return {
    Networking: { ...EMITTER, sendRequest: senders[phone.model.platform] },
    RNCNetInfo: {
      ...EMITTER,
      configure() {},
      getCurrentState: js.promising(() => networkState(phone.hosts.reachable)),
    },
  };
}
