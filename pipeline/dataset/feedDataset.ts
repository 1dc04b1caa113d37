import type { DatasetFile } from '../../src/transit/dataset/format';
import type { Feed } from '../feed';
import { network } from '../network';
import { buildDataset } from './buildDataset';

/** GTFS spells the fixed holidays out year by year. A dataset knows them for every year. */
export const isDecreed = (date: string): boolean => !network.fixedHolidays.includes(date.slice(5));

/** The dataset of a feed on our network. The feed's days off add to those of data/holidays.ts. */
export function datasetOf(feed: Omit<Feed, 'date'>, version: string): DatasetFile {
  const collectiveLeave = [...new Set([...network.collectiveLeave, ...feed.collectiveLeave])].sort();
  const holidays = feed.holidays.filter(isDecreed);
  return buildDataset({ ...network, collectiveLeave }, { ...feed, holidays }, version);
}
