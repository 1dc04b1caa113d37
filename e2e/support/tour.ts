import { i18n } from '../../src/i18n';
import { bookmark, TO_KARET } from './bookmarks';

/** Lets a list or a result draw what follows its first rows. */
const SETTLE_MS = 600;

/** Goes through every screen, with its empty and failing states, and calls `look` with a name on each. */
export async function tour(app, language, look) {
  const visit = name => app.page.waitForTimeout(SETTLE_MS).then(() => look(name));
  const t = i18n.getFixedT(language);
  const starting = key => new RegExp(`^${t(key)}`);
  const field = key => new RegExp(`^${t(key)}:`);
  const back = () => app.tap(t('common.back'));
  const [work, home, old] = {
    en: ['To work', 'Home from the market', 'Old office'],
    id: ['Berangkat kerja', 'Pulang dari pasar', 'Kantor lama'],
  }[language];
  const fromSenen = { originId: 'krl-pse', destinationId: 'krl-tlm', modes: ['KRL'] };
  await app.open({
    online: false,
    stored: {
      bookmarks: { bookmarks: [bookmark(work), bookmark(home, fromSenen), bookmark(old, TO_KARET)] },
    },
  });

  await visit('plan-empty');
  await app.tap(field('plan.from'));
  await visit('picker');
  await app.page.getByRole('textbox').fill('Surabaya');
  await visit('picker-empty');
  await app.page.getByRole('textbox').fill('dukuh');
  await visit('picker-search');
  await app.page.getByRole('textbox').fill('bandara');
  await visit('picker-place');
  await app.pickStation('Bogor');
  await app.tap(`${t('plan.to')}: ${t('plan.chooseDestination')}`);
  await app.pickStation('Blok M');
  await app.tap(field('plan.depart'));
  await app.role('radio', starting('time.peakAm')).tap();
  await visit('time');
  await app.tap(t('time.confirmToday', { time: '07:00' }));
  await visit('plan');
  await app.role('checkbox', 'MRT').tap();
  await app.tap(t('plan.find'));
  await visit('route-none');
  await app.tap(t('route.switchOn', { modes: 'MRT' }));
  await visit('route');
  await app.tap(field('journey.fare'));
  await visit('route-fare');
  await app.tap(field('journey.fare'));
  await app.tap(t('route.all'));
  await visit('route-all');
  await app.tap(t('common.close'));
  await app.set({ now: '2027-01-12T07:50' });
  await app.text(t('route.late')).first().waitFor();
  await visit('route-under-way');
  await back();
  await visit('plan-kept');

  await app.set({ location: 'off' });
  await app.tap(t('nearest.title'));
  await visit('nearest-rationale');
  await app.tap(t('nearest.agree'));
  await app.tap('Allow');
  await visit('nearest-off');
  await app.set({ location: 'on' });
  await app.tap(t('common.retry'));
  await visit('nearest');
  await back();

  await app.tab(t('timetable.title'));
  await visit('timetable-empty');
  await app.tap(t('stations.choose'));
  await app.pickStation('Manggarai');
  await visit('timetable');
  await app.set({ now: '2027-01-12T23:58' });
  await app.button(/23:58/).waitFor();
  await visit('timetable-night');

  await app.tab(t('saved.title'));
  await visit('saved');
  await app.tap(new RegExp(`^${home}`));
  await visit('route-tomorrow');
  await back();
  await app.set({ now: '2027-01-12T17:30' });
  await app.tap(t('plan.find'));
  await app.page.getByRole('button', { expanded: false }).nth(1).tap();
  await visit('route-loop');
  await back();
  await app.set({ now: '2027-01-16T23:40' });
  await app.tap(field('plan.from'));
  await app.pickStation('Istora');
  await app.tap(field('plan.to'));
  await app.pickStation('Serpong');
  await app.tap(t('plan.find'));
  await visit('route-night');
  await back();

  await app.tab(t('map.tab'));
  await visit('map-offline');
  await app.set({ online: true });
  await app.text(t('map.cached')).waitFor();
  await visit('map');

  await app.tap(t('settings.title'));
  await visit('settings');
  await app.tap(t('settings.about'));
  await visit('about');
  await back();
  await app.tap(t('feedback.title'));
  await app.tap(t('feedback.send'));
  await visit('feedback');
}
