import { useCallback, useEffect, useState } from 'react';
import { services } from '../../../services';
import type { LocationFailure } from '../../../services/location';
import { useDataset } from '../../../store/useDataset';
import type { Nearby } from '../../../transit/nearest';
import { findNearest } from '../findNearest';

export type FinderState = 'starting' | 'explaining' | 'locating' | LocationFailure | Nearby[];

/** Explains itself before any prompt, and skips that where the rider has already said yes. */
export function useFinder() {
  const [state, setState] = useState<FinderState>('starting');
  const find = useCallback(() => {
    setState('locating');
    findNearest(useDataset.getState().stations).then(setState, () => setState('noFix'));
  }, []);

  useEffect(() => {
    const explain = () => setState('explaining');
    services()
      .locator.isPermitted()
      .then(permitted => (permitted ? find() : explain()), explain);
  }, [find]);

  return { state, find };
}
