import type { Minute } from '../../transit/clock';
import type { Itinerary } from '../../transit/itinerary';
import type { Journey } from '../../transit/journey';
import type { Query } from '../../transit/query';
import type { Call } from '../../transit/trains';
import type { Upset } from './hooks/useResult';

/** What the parts of the result screen are given. */
export interface Result {
  query: Query;
  itinerary: Itinerary;
  upset?: Upset;
  placeName?: string;
  now: Minute;
  onChoose(journey: Journey): void;
  /** Shows another query, on this journey or else on its own. */
  onAsk(query: Query, journey?: Journey): void;
  onEditExtra(): void;
  onOpenStation(call: Call): void;
}
