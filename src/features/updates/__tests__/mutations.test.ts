import fc from 'fast-check';
import { datasetFile, NetworkedPhone } from '../../../../dev/testing/networkedPhone';
import { fullText } from '../../../i18n/journey';
import { createWording } from '../../../i18n/wording';
import { boardFrom } from '../../../transit/board';
import { DAY_MINUTES, dayOf, fromStamp } from '../../../transit/clock';
import { itineraryOf } from '../../../transit/itinerary';
import { MODES } from '../../../transit/model';
import { plan } from '../../../transit/planner';
import { createStationSearch } from '../../../transit/stationSearch';

jest.useFakeTimers();

const MONDAY = fromStamp('2027-01-11T00:00');
const ODD_VALUES = [null, true, {}, [], '', ' ', -1, 0.5, 1e9, '__proto__', 'constructor', '{{x}} $t(y)'];
const STATION_IDS = datasetFile.stations.map(station => station.id);

/** One of the ways to change `parent[key]`. Most keep its type, so that they get past the schema. */
function changesOf(parent, key, pick) {
  const value = parent[key];
  const put = choices => () => (parent[key] = pick(choices));
  const any = [
    put(ODD_VALUES),
    put(Object.values(parent)),
    () => (Array.isArray(parent) ? parent.splice(key, 1) : delete parent[key]),
  ];
  if (typeof value === 'number') return [...any, put([value + 1, value - 1]), put([0, 2 * value, 255, 2880])];
  if (typeof value === 'string') return [...any, put(STATION_IDS), put([value.slice(1), `${value},`])];
  if (!Array.isArray(value)) return any;
  return [...any, put([[], value.slice(0, 1)]), () => value.reverse(), () => value.push(pick(value))];
}

function mutate(file, pick) {
  let [parent, key] = [file, pick([...Object.keys(file), 'lines', 'patterns', 'patterns', 'patterns'])];
  while (
    Object.keys(Object(parent[key])).length > 0 &&
    typeof parent[key] === 'object' &&
    pick([0, 1, 2, 3, 4, 5, 6]) > 0
  ) {
    parent = parent[key];
    key = pick(Object.keys(parent));
  }
  pick(changesOf(parent, key, pick))();
}

function rideOn(dataset, pick) {
  const at = MONDAY + pick([0, 4, 5, 6]) * DAY_MINUTES + pick([5, 420, 750, 1050, 1400]);
  const wording = createWording(pick(['en', 'id']), dataset);
  const { id, name } = pick(dataset.stations);
  createStationSearch(dataset)(name);
  boardFrom(dataset, id, at).slice(0, 5).forEach(wording.sign);
  for (let trip = 0; trip < 5; trip++) {
    const query = {
      kind: 'depart',
      at,
      extra: 0,
      originId: pick(dataset.stations).id,
      destinationId: pick(dataset.stations).id,
      modes: MODES,
    };
    for (const journey of plan(dataset, query)) {
      expect(at <= journey.depart && journey.depart <= journey.arrive).toBe(true);
      expect(fullText(wording, itineraryOf(dataset, query, journey), dayOf(at))).not.toMatch(/undefined|NaN/);
    }
  }
}

test('1,000 mutations of a dataset, each with a matching hash, are each refused or safe to plan on', async () => {
  const phone = new NetworkedPhone();
  const app = await phone.open();
  const text = JSON.stringify(datasetFile);
  const outcomes = { updated: 0, failed: 0 };
  const dice = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), { seed: 20270112, numRuns: 1000 });

  for (const [i, rolls] of dice.entries()) {
    const pick = choices => choices[rolls.next().value % choices.length];
    const version = `2027.2.1.${i}`;
    const file = { ...JSON.parse(text), version };
    const sound = JSON.stringify(file);
    let mutated;
    do mutate(file, pick);
    while ((mutated = JSON.stringify(file)) === sound);

    const before = app.dataset();
    phone.publish(version, { dataset: Buffer.from(mutated) });
    const outcome = await app.check();
    outcomes[outcome]++;
    expect(app.dataset() === before).toBe(outcome !== 'updated');
    if (outcome === 'updated') rideOn(app.dataset(), pick);
  }
  expect(Math.min(outcomes.updated, outcomes.failed)).toBeGreaterThan(200);
}, 180_000);
