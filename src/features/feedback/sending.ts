import { AppState } from 'react-native';
import { create } from 'zustand';
import { showToast } from '../../components/common';
import { i18n } from '../../i18n';
import { services, timestamp } from '../../services';
import { attempt } from '../../services/attempt';
import type { FeedbackEndpoint } from '../../services/feedbackEndpoint';
import { oneAtATime } from '../../services/oneAtATime';
import { HOUR_MS, MINUTE_MS, waitLeft } from '../../services/waits';
import { changeItem, findItem, useOutbox, type FeedbackItem } from './outbox';

/** After each of the first four failures, so that one ride's tunnels cannot use up the five tries. */
const RETRY_AFTER_MS = [MINUTE_MS, 15 * MINUTE_MS, 2 * HOUR_MS, 12 * HOUR_MS];

/** The item that is being posted. */
const useSending = create<{ id?: string }>(() => ({}));

/** Gives an item's status as the rider sees it, which tells the one being posted from those that wait. */
export function useShownStatus() {
  const sending = useSending();
  return ({ id, status }: FeedbackItem) => (status === 'queued' && id === sending.id ? 'sending' : status);
}

const isOnLastTry = ({ failures }: FeedbackItem) => failures >= RETRY_AFTER_MS.length;
const waitBeforeTry = ({ failures, lastFailedAt }: FeedbackItem) =>
  waitLeft(lastFailedAt, RETRY_AFTER_MS[failures - 1] ?? 0);

/** The last try waits until the app is in front, where the rider can be told if it fails. */
const sendable = () =>
  useOutbox
    .getState()
    .items.filter(
      item => item.status === 'queued' && !(isOnLastTry(item) && AppState.currentState === 'background'),
    );

async function send(endpoint: FeedbackEndpoint, item: FeedbackItem) {
  const { id, type, message, contact, appVersion, datasetVersion, status, createdAt } = item;
  const posted = { id, type, message, contact, appVersion, datasetVersion, status, createdAt };
  const ending = await attempt(({ signal }) => endpoint.send(posted, signal));
  const deletedMeanwhile = !findItem(id);
  if (ending === 'offline' || deletedMeanwhile) return;
  if (ending !== 'failed') return changeItem(id, { status: 'sent' });

  const failedForGood = isOnLastTry(item);
  if (failedForGood) showToast({ text: i18n.t('feedback.failed'), tone: 'error' });
  return changeItem(id, {
    status: failedForGood ? 'failed' : 'queued',
    failures: item.failures + 1,
    lastFailedAt: timestamp(),
  });
}

let nextRound: ReturnType<typeof setTimeout> | undefined;

/** Tries each queued item whose wait is over, oldest first, and comes back when the next wait ends. */
export const sendQueued: () => Promise<void> = oneAtATime(async () => {
  const { feedbackEndpoint, connectivity } = services();
  clearTimeout(nextRound);
  while (feedbackEndpoint && (await connectivity.isOnline())) {
    const items = sendable();
    const next = items.filter(item => waitBeforeTry(item) === 0).pop();
    if (!next) {
      if (items.length > 0) nextRound = setTimeout(sendQueued, Math.min(...items.map(waitBeforeTry)));
      return;
    }
    useSending.setState({ id: next.id });
    await send(feedbackEndpoint, next);
    useSending.setState({ id: undefined });
  }
});
