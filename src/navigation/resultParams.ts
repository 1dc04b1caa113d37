import { useDataset } from '../store/useDataset';
import { currentMinute } from '../store/useNow';
import type { Query } from '../transit/query';
import type { StackParams } from './types';

/** For a query that is asked now. If they equal those of the result that was drawn ahead, that one is shown. */
export const resultParams = (query: Query, placeName?: string): StackParams['RouteResult'] => ({
  query,
  placeName,
  stamp: `${currentMinute()} ${useDataset.getState().version}`,
});
