import { showToast } from '../../components/common';
import { i18n } from '../../i18n';
import { services } from '../../services';
import { sendQueued, useOutbox } from './outbox';

/** Sends a stored item if it can go now, and tells the rider what became of it. */
export async function sendAndTell(id: string) {
  const { feedbackEndpoint, connectivity } = services();
  if (!feedbackEndpoint) return showToast({ text: i18n.t('feedback.kept') });
  if (!(await connectivity.isOnline())) return showToast({ text: i18n.t('feedback.queued') });
  showToast({ text: i18n.t('feedback.sending') });
  await sendQueued();
  const unsent = useOutbox.getState().items.some(item => item.id === id && item.status !== 'sent');
  showToast(unsent ? { text: i18n.t('feedback.delayed'), tone: 'error' } : { text: i18n.t('feedback.sent') });
}
