import { scratchFolder } from '../../../dev/testing/scratch';
import { estimateFeed } from '../../estimates/estimate';
import { network } from '../../network';
import { writeStoredFeed } from '../../refresh/storedFeed';

const morning = estimateFeed().trips.filter(trip => /^0[67]/.test(trip.stops[0].time));

/** Two hours of evenly spaced trains on every line, posing as an operator's. */
export const soundFeed = () => ({
  date: '2027-01-04',
  trips: morning.map(trip => ({
    ...trip,
    continuesAs: undefined,
    stops: trip.stops.map(call => ({ ...call, seconds: 30, exact: true })),
  })),
  holidays: ['2027-03-08', '2027-06-01', '2027-08-17'],
  collectiveLeave: ['2027-03-09'],
  links: network.links,
  origins: [],
  held: [],
});

export function folderOf(feed) {
  const folder = scratchFolder();
  writeStoredFeed(folder, feed, feed.date);
  return folder;
}
