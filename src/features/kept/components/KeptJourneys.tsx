import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect, useState } from 'react';
import { useNow } from '../../../store/useNow';
import { forgetEnded, isStillKept, useKept } from '../useKept';
import { KeptCard } from './KeptCard';

export const KeptJourneys = memo(() => {
  const latest = useKept(state => state.journeys);
  // Under a result the cards stay as they are, and leave the phone's time to it.
  const [journeys, setJourneys] = useState(latest);
  if (useIsFocused() && journeys !== latest) setJourneys(latest);

  const now = useNow();
  useEffect(() => {
    forgetEnded(now);
  }, [now]);
  return journeys
    .filter(({ journey }) => isStillKept(journey, now))
    .map(kept => <KeptCard key={kept.query.originId + kept.query.destinationId} kept={kept} now={now} />);
});
