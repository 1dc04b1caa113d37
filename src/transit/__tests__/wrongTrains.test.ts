import { describeWithRecords, recordedDataset } from '../../../dev/testing/recorded';
import { at, query } from '../../../dev/testing/smallNetwork';
import { clockText, dayOf } from '../clock';
import { itineraryOf } from '../itinerary';
import { plan } from '../planner';
import { lastCallOf, trainsFrom } from '../trains';
import { network } from './support';

function wrongTrains(trains) {
  const [dataset, asked] = [network(trains), query('a', 'c', '07:00')];
  const [ride] = itineraryOf(dataset, asked, plan(dataset, asked)[0]).rides;
  return ride.wrongTrains.map(train => `${clockText(train.at)} ${train.reason}`);
}
const OWN = 'red: a 07:50, b 07:55, c 08:00, d 08:05';

it.each([
  ['endsShort', 'red: a 07:45, b 07:50'],
  ['otherBranch', 'blue: a 07:45, b 07:50, x 07:55'],
  ['skips', 'red: a 07:45, b 07:50, d 07:58'],
  ['slower', 'red: a 07:45, b 07:58, c 08:10, d 08:15'],
])('lets a train go for the reason %s', (reason, train) => {
  expect(wrongTrains([train, OWN])).toEqual([`07:45 ${reason}`]);
});

it('looks back as far as the train before that would have done, and no further', () => {
  const earlier = ['red: a 06:40, b 06:45', 'red: a 06:50, b 06:55, c 07:00', 'red: a 07:01, b 07:06'];
  expect(wrongTrains([...earlier, OWN])).toEqual(['07:01 endsShort']);
});

describeWithRecords('on the feed of 2026-12-28', () => {
  it.each(['2027-01-12', '2027-01-16'])(
    'on %s, between any two stations, no earlier train in the named direction goes wrong unwarned',
    date => {
      const dataset = recordedDataset();
      const dawn = at(`${date}T04:00`);
      const boards = new Map(dataset.stations.map(({ id }) => [id, trainsFrom(dataset, id, dayOf(dawn))]));
      const pairs = dataset.stations.flatMap(from => dataset.stations.map(to => [from.id, to.id]));
      const counts = { warned: 0, unwarned: [] };
      pairs.forEach((ends, n) => {
        const asked = query(...ends, dawn + ((n * 37) % 1200));
        for (const journey of plan(dataset, asked).filter(each => each.serviceDay === dayOf(dawn))) {
          itineraryOf(dataset, asked, journey).rides.forEach(({ leg, sections, ...ride }, i) => {
            const ready = i > 0 ? leg.ready : asked.at + leg.depart - journey.depart;
            for (const train of boards.get(leg.fromId)) {
              if (
                train.at < ready ||
                train.at > leg.depart ||
                train.heading.direction !== sections[0].heading.direction
              ) {
                continue;
              }
              const stops = train.heading.aheadIds.indexOf(leg.toId) + 1;
              if (stops > 0 && lastCallOf(train.ride(stops)).at <= leg.arrive) continue;
              if (ride.wrongTrains.some(wrong => wrong.at === train.at)) counts.warned++;
              else counts.unwarned.push([asked, train.trainNo]);
            }
          });
        }
      });
      expect(counts.unwarned).toEqual([]);
      expect(counts.warned).toBeGreaterThan(1000);
    },
  );
});
