import { readFileSync } from 'node:fs';
import { setFlagsFromString } from 'node:v8';
import { BUNDLED_DATASET } from '../../pipeline/paths';
import { buildBundle } from '../../scripts/phone/bundle';
import { openDataset } from '../../src/transit/dataset/open';
import { MODES } from '../../src/transit/model';
import { CHEAP_ANDROID } from './models';
import type { View } from './native/views';
import { Phone } from './phone';
import { Rider } from './rider';

const RUNS = 9;
const SAVED_ROUTES = 50;

type Figures = Record<string, number>;

/** A text is one native view, whatever is nested in it. */
const countViews = (view: View): number =>
  view.type === 'RCTText' ? 1 : view.children.reduce((sum, child) => sum + countViews(child), 1);

/** The JavaScript thread's time until new text with `words` in it is drawn, and until nothing more is. */
function time(rider: Rider, words: string, act: () => void, fromMs = rider.phone.app.js.busyMs): Figures {
  const { js, surface } = rider.phone.app;
  const viewsBefore = countViews(surface.root);
  const textBefore = rider.texts.join();
  const hasAnswered = () => rider.sees(words) && rider.texts.join() !== textBefore;
  const draws: number[] = [];
  surface.onDraw = () => hasAnswered() && draws.push(js.busyMs - fromMs);
  act();
  surface.onDraw = undefined;
  rider.expect(words);
  const views = countViews(surface.root);
  return { firstMs: draws[0], wholeMs: Math.max(...draws), views, viewsAdded: views - viewsBefore };
}

function timeLaunch(rider: Rider): Figures {
  rider.phone.closeApp();
  return time(rider, rider.t('plan.find'), () => rider.phone.openApp(), 0);
}

function saveRoutes({ disk, clock }: Phone) {
  const [origin, ...others] = openDataset(JSON.parse(readFileSync(BUNDLED_DATASET, 'utf8'))).stations;
  const now = new Date(clock.now).toISOString();
  const bookmarks = others.slice(-SAVED_ROUTES).map(({ id, name }) => ({
    id,
    label: `#${name}`,
    originId: origin.id,
    destinationId: id,
    names: [origin.name, name],
    modes: MODES,
    createdAt: now,
    lastUsedAt: now,
  }));
  disk.records.set('bookmarks', JSON.stringify({ version: 1, data: { bookmarks } }));
}

/** Each step is the first of its kind since the launch, as it usually is for a rider. */
function timeSteps(phone: Phone): Record<string, Figures> {
  const rider = new Rider(phone);
  const { t } = rider;
  const timeTap = (name: string, words: string) => time(rider, words, () => rider.tap(name));
  const steps: Record<string, Figures> = { launch: timeLaunch(rider) };

  steps.picker = timeTap(`${t('plan.from')}:`, t('plan.chooseOrigin'));
  steps.key = time(rider, 'Tebet', () => rider.type('t'));
  rider.tap(t('common.close'));
  rider.chooseEnds('Bogor', 'Blok M');
  steps.result = timeTap(t('plan.find'), 'Blok M');
  const [departure] = rider.nextChoice.match(/\d\d:\d\d/)!;
  steps['another departure'] = timeTap(rider.nextChoice, departure);
  steps.list = timeTap(t('route.all'), t('route.first'));
  rider.tap(t('common.close'));
  steps.board = timeTap(t('journey.boardAt', { station: 'Manggarai' }), t('timetable.all'));

  const version = phone.hosts.publish();
  phone.setOnline(true);
  phone.setOnline(false);
  ['plan', 'journeys'].forEach(key => phone.disk.records.delete(key));
  steps['launch, downloaded dataset'] = timeLaunch(rider);
  rider.expect(version);

  phone.disk.records.clear();
  saveRoutes(phone);
  steps[`launch, ${SAVED_ROUTES} saved routes`] = timeLaunch(rider);
  steps[`${SAVED_ROUTES} saved routes`] = timeTap(t('saved.title'), t('saved.hint'));
  return steps;
}

const median = (values: number[]) => values.sort((a, b) => a - b)[Math.floor(values.length / 2)];

/** Builds the Android bundle and gives the medians of each step. V8 only interprets meanwhile, as Hermes does. */
export async function measurePhone(): Promise<Record<string, Figures>> {
  buildBundle(CHEAP_ANDROID.platform);
  const { bundle, layOut } = await Phone.of(CHEAP_ANDROID);
  setFlagsFromString('--no-turbofan --no-sparkplug');
  // The first run also compiles the source, which a phone is given as bytecode.
  const [, ...runs] = Array.from({ length: 1 + RUNS }, () =>
    timeSteps(new Phone(CHEAP_ANDROID, bundle, layOut)),
  );
  setFlagsFromString('--turbofan --sparkplug');

  const medians = (step: string) =>
    Object.keys(runs[0][step]).map(figure => [figure, median(runs.map(run => run[step][figure]))]);
  return Object.fromEntries(Object.keys(runs[0]).map(step => [step, Object.fromEntries(medians(step))]));
}
