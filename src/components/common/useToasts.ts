import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import type { Action } from '../ui';

interface Message {
  text: string;
  tone?: 'good' | 'error';
  action?: Action;
  /** A toast replaces the one before it on the same subject. Those that name none share one. */
  subject?: string;
  /** Stays until the rider answers or closes it. */
  stays?: boolean;
}

export type PendingToast = Message & { id: number };

/** Oldest first. */
export const useToasts = create<{ toasts: PendingToast[] }>(() => ({ toasts: [] }));

let count = 0;

export function showToast(message: Message) {
  useToasts.setState(({ toasts }) => ({
    toasts: [...toasts.filter(({ subject }) => subject !== message.subject), { ...message, id: ++count }],
  }));
  AccessibilityInfo.announceForAccessibility(message.text);
}

export function closeToast(toast: PendingToast) {
  const { toasts } = useToasts.getState();
  if (toasts.includes(toast)) useToasts.setState({ toasts: toasts.filter(other => other !== toast) });
}
