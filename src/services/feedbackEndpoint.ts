import { SILENCE_MS } from './network';

export interface FeedbackEndpoint {
  /** Rejects unless the endpoint answers 2xx in time. */
  send(item: object): Promise<void>;
}

export const createFeedbackEndpoint = (address: string): FeedbackEndpoint => ({
  async send(item) {
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), SILENCE_MS);
    const { ok, status } = await fetch(address, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(item),
      credentials: 'omit',
      signal: deadline.signal,
    }).finally(() => clearTimeout(timer));
    if (!ok) throw new Error(`${address} gave status ${status}.`);
  },
});
