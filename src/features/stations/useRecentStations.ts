import * as v from 'valibot';
import { storedStore } from '../../store/storedStore';

const KEPT = 5;

export const useRecentStations = storedStore({
  key: 'recentStations',
  version: 1,
  schema: v.object({ stationIds: v.array(v.string()) }),
  initial: { stationIds: [] },
});

export const rememberStation = (id: string) =>
  useRecentStations.update(({ stationIds }) => ({
    stationIds: [...new Set([id, ...stationIds])].slice(0, KEPT),
  }));
