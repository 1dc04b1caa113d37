import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { Notice } from '../../../components/ui';
import { useNow } from '../../../store/useNow';
import type { Minute } from '../../../transit/clock';
import { isGoodNews, outcomeText, succeeded, type Outcome } from '../outcome';

/** After this, the host may well answer otherwise. */
const TRUE_FOR_MINUTES = 10;

const GOOD = { tone: 'good', glyph: faCircleCheck } as const;
const BAD = { tone: 'error', glyph: faCircleExclamation } as const;

export function OutcomeNotice({ outcome, at }: { outcome: Outcome; at: Minute }) {
  const isRecent = Math.abs(useNow() - at) < TRUE_FOR_MINUTES;
  if (!isRecent && outcome !== 'needsApp') return null;
  return (
    <Notice
      text={outcomeText(outcome)}
      {...(isGoodNews(outcome) && GOOD)}
      {...(!succeeded(outcome) && BAD)}
    />
  );
}
