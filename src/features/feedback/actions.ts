import { showToast } from '../../components/common';
import { i18n } from '../../i18n';
import { services } from '../../services';
import { changeItem, findItem } from './outbox';
import { sendQueued } from './sending';

/** Sends a stored item if it can go now, and tells the rider what became of it. */
export async function sendAndTell(id: string) {
  if (!services().feedbackEndpoint) return showToast({ text: i18n.t('feedback.kept') });
  await sendQueued();
  const item = findItem(id);
  if (item?.status === 'sent') showToast({ text: i18n.t('feedback.sent') });
  else if (item?.failures) showToast({ text: i18n.t('feedback.delayed'), tone: 'error' });
  else if (item) showToast({ text: i18n.t('feedback.queued') });
}

/** At the rider's word an item waits no longer, and has all its tries again. */
export async function sendNow(id: string) {
  await changeItem(id, { status: 'queued', failures: 0, lastFailedAt: undefined });
  await sendAndTell(id);
}
