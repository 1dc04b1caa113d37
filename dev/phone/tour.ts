import assert from 'node:assert/strict';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/services/waits';
import { EXTRAS } from '../../src/transit/model';
import { allOf } from './native/views';
import type { Rider } from './rider';

/** Called on each screen with words that only that screen, in that state, should show. */
export type Look = (screen: string, words: string) => void;
type Chapter = (rider: Rider, look: Look) => void;

const ROUTE_NAME = 'Kantor';
const EXTRA = { minutes: EXTRAS[1] };

/** A line's chip is the only rectangle that the Plan tab draws. */
const chipSizes = ({ reachable, phone }: Rider) =>
  reachable
    .filter(
      view => view.type.startsWith('RNSVGSvgView') && allOf(view).some(({ type }) => type === 'RNSVGRect'),
    )
    .map(view => phone.app.surface.frameOf(view)!)
    .map(({ width, height }) => `${width} × ${height}`);

const planOffline: Chapter = (rider, look) => {
  const { t, phone } = rider;
  phone.openApp();
  look('Plan, empty', t('plan.chooseOrigin'));
  rider.tap(`${t('plan.from')}:`);
  look('the picker', t('plan.chooseOrigin'));
  rider.type('Surabaya');
  look('the picker, with no match', t('stations.noneTitle'));
  rider.type('dukuh');
  look('the picker, with matches', 'Dukuh Atas');
  rider.type('Monas');
  look('the picker, with a place', t('stations.near', { place: '' }));
  rider.tap(t('common.close'));
  rider.chooseEnds('Bogor', 'Blok M');
  rider.tap(`${t('plan.depart')}:`);
  rider.tap(t('time.peakAm'));
  look('the time sheet', t('time.title'));
  rider.tap(t('time.confirmToday', { time: '07:00' }));
  look('Plan', '07:00');
  if (phone.model.screen.fontScale === 1) {
    assert.deepEqual(chipSizes(rider), ['24 × 24', '24 × 24']);
  }
  rider.tap('MRT');
  rider.tap(t('plan.find'));
  look('no route', t('route.none'));
  rider.tap(t('route.switchOn', { modes: 'MRT' }));
};

const readTheResult: Chapter = (rider, look) => {
  const { t, phone } = rider;
  look('the result', 'Manggarai');
  rider.tap(t('common.towards', { station: '' }));
  look('a ride with its stops', 'Depok');
  rider.tap(t('route.all'));
  look('all departures', t('route.first'));
  rider.tap(rider.nextChoice);
  rider.tap(t('journey.boardAt', { station: 'Manggarai' }));
  look('a board from the result', t('timetable.all'));
  rider.tap(t('common.back'));
  rider.tap(t('route.share'));
  assert.match(phone.shared.join(), /Bogor/);
  rider.tap(t('saved.add'));
  look('a toast', t('saved.added'));
};

const restartOnTheTrain: Chapter = (rider, look) => {
  const { t, phone } = rider;
  phone.closeApp();
  phone.clock.skip(70 * MINUTE_MS);
  phone.openApp();
  const nextStep = t('journey.alightAt', { station: '' });
  look('Plan, with a kept journey', nextStep);
  rider.tap(nextStep);
  look('a journey under way', t('journey.near', { station: '' }));
  rider.tap(t('common.back'));
};

const visitTheOtherTabs: Chapter = (rider, look) => {
  const { t } = rider;
  rider.tap(t('saved.title'));
  look('Saved', 'Bogor');
  rider.hold('Bogor');
  rider.type(ROUTE_NAME);
  look('Rename', t('saved.renameTitle'));
  rider.tap(t('saved.save'));
  rider.tap(t('timetable.title'));
  look('Timetable, empty', t('timetable.emptyTitle'));
  rider.tap(t('stations.choose'));
  rider.pick('Manggarai');
  look('a board', 'Bogor');
  rider.tap(t('map.tab'));
  look('Map, offline', t('map.reason.offline'));
  rider.tap(t('plan.tab'));
  rider.tap(t('nearest.title'));
  look('the reason for asking', t('nearest.askTitle'));
  rider.tap(t('nearest.agree'));
  look('Nearest station', 'Juanda');
  rider.tap(t('common.back'));
};

const writeFeedbackAndGoOnline: Chapter = (rider, look) => {
  const { t, phone } = rider;
  rider.tap(t('settings.title'));
  look('Settings', t('settings.theme'));
  rider.tap(t('settings.extraMinutes', EXTRA));
  rider.tap(t('settings.about'));
  look('About', t('settings.tagline'));
  rider.tap(t('common.back'));
  rider.tap(t('feedback.title'));
  rider.type('The sign at Duri has changed.');
  look('Feedback', t('feedback.attached'));
  rider.tap(t('common.close'));
  look('a question', t('feedback.discardTitle'));
  rider.tap(t('feedback.keepWriting'));
  rider.tap(t('feedback.send'));
  rider.expect(t('feedback.queued'));
  rider.tap(t('common.back'));
  phone.setOnline(true);
  assert.match(phone.hosts.posted.join(), /Duri/);
  rider.tap(t('map.tab'));
  rider.tap(t('map.zoomIn'));
  look('Map', t('map.cached'));
  rider.tap(t('settings.title'));
  rider.tap(t('feedback.title'));
  look('Feedback, sent', t('feedback.status.sent'));
  rider.tap(t('common.close'));
};

/** Only a file that is already on the phone can give the version. */
function restartOffline({ phone }: Rider) {
  phone.closeApp();
  phone.setOnline(false);
  phone.openApp();
}

const takeAnUpdate: Chapter = (rider, look) => {
  const version = rider.phone.hosts.publish();
  rider.tap(rider.t('updates.check'));
  look('Settings, updated', rider.t('updates.updated', { version }));
  restartOffline(rider);
  rider.expect(version);
};

const updateInTheBackground: Chapter = rider => {
  const { phone } = rider;
  for (const state of ['suspended', 'closed']) {
    phone.setOnline(true);
    if (state === 'closed') phone.closeApp();
    phone.clock.skip(7 * DAY_MS);
    const version = phone.hosts.publish();
    phone.runBackgroundTask();
    restartOffline(rider);
    rider.expect(version);
  }
};

/** The system's transfer brings the records, and none of the files that they name. */
const moveToANewPhone: Chapter = (rider, look) => {
  const { t, phone } = rider;
  phone.disk.keepOnlyBackup();
  assert.equal(phone.disk.files.size, 0, 'The downloads should stay out of backups.');
  restartOffline(rider);
  look('Plan, on a new phone', t('updates.lost'));
  rider.tap(ROUTE_NAME);
  rider.expect('Manggarai');
  rider.tap(t('common.back'));
  rider.tap(t('map.tab'));
  rider.expect(t('map.reason.offline'));
  phone.setOnline(true);
  rider.expect(t('map.cached'));
  assert.equal(phone.disk.files.size, 2, 'The dataset and the map should both be back.');
};

const missTheLastTrain: Chapter = (rider, look) => {
  const { t, phone } = rider;
  phone.closeApp();
  phone.clock.skip(16 * HOUR_MS);
  phone.openApp();
  rider.tap(ROUTE_NAME);
  look('a result after the last train', t('time.tomorrow'));
  rider.tap(t('route.extraInUse', EXTRA));
  look('Time at changes', t('settings.extraTimeText'));
};

/** A rider's first days with the app. Each chapter starts where the last one ended. */
export const TOUR = [
  planOffline,
  readTheResult,
  restartOnTheTrain,
  visitTheOtherTabs,
  writeFeedbackAndGoOnline,
  takeAnUpdate,
  updateInTheBackground,
  moveToANewPhone,
  missTheLastTrain,
];
