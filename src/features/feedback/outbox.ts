import uuid from 'react-native-uuid';
import * as v from 'valibot';
import { services, timestamp } from '../../services';
import type { FeedbackEndpoint } from '../../services/feedbackEndpoint';
import { oneAtATime } from '../../services/oneAtATime';
import { soundItems, storedStore } from '../../store/storedStore';
import { useDataset } from '../../store/useDataset';
import { draftSchema, type Draft } from './draft';

const MAX_FAILURES = 5;
const SENT_KEPT = 5;

const itemSchema = v.object({
  id: v.string(),
  ...draftSchema.entries,
  appVersion: v.string(),
  datasetVersion: v.string(),
  status: v.picklist(['queued', 'sent', 'failed']),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  /** The one field that is not posted. */
  failures: v.number(),
});
export type FeedbackItem = v.InferOutput<typeof itemSchema>;

/** Newest first. */
export const useOutbox = storedStore<{ items: FeedbackItem[] }>({
  key: 'feedback',
  version: 1,
  schema: v.object({ items: v.array(itemSchema) }),
  initial: { items: [] },
  salvage: data => ({ items: soundItems(data, 'items', itemSchema) }),
});

/** Stores a draft for sending, and gives its id. Rejects if it could not be stored. */
export async function enqueue(draft: Draft): Promise<string> {
  const { type, message, contact } = v.parse(draftSchema, draft);
  const item: FeedbackItem = {
    id: uuid.v4(),
    type,
    message,
    contact: contact || undefined,
    appVersion: services().device.appVersion,
    datasetVersion: useDataset.getState().version,
    status: 'queued',
    createdAt: timestamp(),
    failures: 0,
  };
  await useOutbox.commit(({ items }) => ({ items: [item, ...items] }));
  return item.id;
}

const patch = (id: string, change: Partial<FeedbackItem>) =>
  useOutbox.update(state => {
    const items = state.items.map(item => (item.id === id ? { ...item, ...change } : item));
    const old = items.filter(item => item.status === 'sent' && item.id !== id).slice(SENT_KEPT - 1);
    return { items: items.filter(item => !old.includes(item)) };
  });

export const requeue = (id: string) => patch(id, { status: 'queued', failures: 0 });

async function send(endpoint: FeedbackEndpoint, item: FeedbackItem): Promise<unknown> {
  const { connectivity } = services();
  const { failures, ...fields } = item;
  let reconnected = false;
  const stopWatching = connectivity.onReturn(() => (reconnected = true));
  const [attempt] = await Promise.allSettled([endpoint.send(fields)]);
  stopWatching();

  if (attempt.status === 'fulfilled') return patch(item.id, { status: 'sent' });
  // Losing the network is not the endpoint's failure.
  if (!(await connectivity.isOnline())) return;
  if (reconnected) return send(endpoint, item);
  return patch(item.id, {
    failures: failures + 1,
    status: failures + 1 < MAX_FAILURES ? 'queued' : 'failed',
  });
}

/** Tries each queued item once, oldest first, with any that are queued meanwhile. */
export const sendQueued = oneAtATime(async () => {
  const { feedbackEndpoint, connectivity } = services();
  const tried = new Set<string>();
  while (feedbackEndpoint && (await connectivity.isOnline())) {
    const { items } = useOutbox.getState();
    const next = items.filter(item => item.status === 'queued' && !tried.has(item.id)).pop();
    if (!next) return;
    tried.add(next.id);
    await send(feedbackEndpoint, next);
  }
});
