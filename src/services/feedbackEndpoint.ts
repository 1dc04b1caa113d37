export interface FeedbackEndpoint {
  /** Rejects unless the endpoint itself answers 2xx before the signal aborts. */
  send(item: object, signal: AbortSignal): Promise<void>;
}

/** An address as HTTP clients report it back. React Native's URL class does no such tidying. */
const canonical = (address: string) =>
  encodeURI(address)
    .replace(/%25/g, '%')
    .replace(/#.*/, '')
    .replace(/^(\w+:\/\/[^/?]+?)(:443)?(\/|(?=\?)|$)/, (_, origin: string) => `${origin.toLowerCase()}/`);

export const createFeedbackEndpoint = (address: string): FeedbackEndpoint => ({
  async send(item, signal) {
    const { ok, status, url } = await fetch(address, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(item),
      credentials: 'omit',
      signal,
    });
    if (!ok) throw new Error(`${address} gave status ${status}.`);
    // A phone follows redirects whatever fetch is told, and only the final address shows that it did.
    if (canonical(url) !== canonical(address)) throw new Error(`${address} redirected to ${url}.`);
  },
});
