import { memo, useEffect } from 'react';
import { useNow } from '../../../store/useNow';
import { forgetEnded, isStillKept, useKept } from '../useKept';
import { KeptCard } from './KeptCard';

export const KeptJourneys = memo(() => {
  const { journeys } = useKept();
  const now = useNow();
  useEffect(() => {
    forgetEnded(now);
  }, [now]);
  return journeys
    .filter(({ journey }) => isStillKept(journey, now))
    .map(kept => <KeptCard key={kept.query.originId + kept.query.destinationId} kept={kept} now={now} />);
});
