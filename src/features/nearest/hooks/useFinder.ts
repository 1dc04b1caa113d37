import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { services } from '../../../services';
import type { LocationFailure } from '../../../services/location';
import { useDataset } from '../../../store/useDataset';
import type { Nearby } from '../../../transit/nearest';
import { findNearest } from '../findNearest';

export type FinderState = 'starting' | 'explaining' | 'locating' | LocationFailure | Nearby[];

const isPermitted = () =>
  services()
    .locator.isPermitted()
    .catch(() => false);

/** Explains itself before any prompt, and skips that where the rider has already said yes. */
export function useFinder() {
  const [state, setState] = useState<FinderState>('starting');
  const find = useCallback(() => {
    setState('locating');
    findNearest(useDataset.getState().stations).then(setState, () => setState('noFix'));
  }, []);

  useEffect(() => {
    isPermitted().then(permitted => (permitted ? find() : setState('explaining')));
  }, [find]);

  // The rider may be back from putting it right in the phone's settings. A denial is never asked about again.
  useEffect(() => {
    if (state !== 'denied' && state !== 'off') return;
    const waking = AppState.addEventListener('change', async appState => {
      if (appState === 'active' && (state === 'off' || (await isPermitted()))) find();
    });
    return () => waking.remove();
  }, [state, find]);

  return { state, find };
}
