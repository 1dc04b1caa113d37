import { create } from 'zustand';
import { showToast } from '../../components/common';
import { i18n } from '../../i18n';
import { useDataset } from '../../store/useDataset';
import type { Minute } from '../../transit/clock';
import { shortVersion } from '../../transit/dataset/version';

/** `unconfirmed`: the host has nothing newer, and the times in use are still stale. */
const SUCCESSES = ['updated', 'current', 'unconfirmed'] as const;
/** `needsApp` and `hostBehind`: the host's dataset has a later or an earlier format than this app reads. */
export type Outcome = (typeof SUCCESSES)[number] | 'offline' | 'failed' | 'needsApp' | 'hostBehind';

interface Checks {
  checking: boolean;
  /** How the latest check of this run ended. */
  latest?: { outcome: Outcome; at: Minute };
}

export const useChecks = create<Checks>(() => ({ checking: false }));

export const succeeded = (outcome: Outcome) => SUCCESSES.some(success => success === outcome);

export function outcomeText(outcome: Outcome): string {
  const version = shortVersion(useDataset.getState().version);
  const text = i18n.t(`updates.${outcome}`, { version });
  return succeeded(outcome) ? text : `${i18n.t('updates.kept', { version })}. ${text}`;
}

export const isGoodNews = (outcome: Outcome) => outcome === 'updated' || outcome === 'current';

export const tellOutcome = (outcome: Outcome) =>
  showToast({ text: outcomeText(outcome), tone: isGoodNews(outcome) ? 'good' : 'error' });
