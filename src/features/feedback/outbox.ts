import uuid from 'react-native-uuid';
import * as v from 'valibot';
import { services, timestamp } from '../../services';
import { timestampSchema } from '../../services/waits';
import { soundItems, storedStore } from '../../store/storedStore';
import { useDataset } from '../../store/useDataset';
import { draftSchema, type Draft } from './draft';

const SENT_KEPT = 5;

const itemSchema = v.object({
  id: v.string(),
  ...draftSchema.entries,
  appVersion: v.string(),
  datasetVersion: v.string(),
  status: v.picklist(['queued', 'sent', 'failed']),
  createdAt: timestampSchema,
  // These two are not posted.
  failures: v.number(),
  lastFailedAt: v.optional(timestampSchema),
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

export const changeItem = (id: string, change: Partial<FeedbackItem>) =>
  useOutbox.update(state => {
    const items = state.items.map(item => (item.id === id ? { ...item, ...change } : item));
    const old = items.filter(item => item.status === 'sent' && item.id !== id).slice(SENT_KEPT - 1);
    return { items: items.filter(item => !old.includes(item)) };
  });

export const findItem = (id: string) => useOutbox.getState().items.find(item => item.id === id);

export const deleteItem = (id: string) =>
  useOutbox.update(({ items }) => ({ items: items.filter(item => item.id !== id) }));
