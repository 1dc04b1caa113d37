import * as v from 'valibot';
import { storedStore } from '../../store/storedStore';

/** The station that the rider chose on the Timetable tab. A board opened from elsewhere never sets it. */
export const useTimetableStation = storedStore({
  key: 'timetableStation',
  version: 1,
  schema: v.object({ stationId: v.optional(v.string()) }),
  initial: {},
});

export const setTimetableStation = (stationId: string) => useTimetableStation.update(() => ({ stationId }));
