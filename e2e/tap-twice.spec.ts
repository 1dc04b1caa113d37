import { isDeepStrictEqual } from 'node:util';
import { bookmark } from './support/bookmarks';
import { expect, test } from './support/test';
import { doubleTap } from './support/touch';

const stored = {
  plan: { originId: 'krl-bjd', destinationId: 'mrt-blm' },
  timetableStation: { stationId: 'krl-du' },
  feedbackDraft: { type: 'bug', message: 'The lift at Duri is out.', contact: '' },
  bookmarks: {
    bookmarks: [bookmark('To work', { originId: 'krl-bjd', destinationId: 'mrt-blm' }), bookmark('Home')],
  },
};

/** The taps that lead to each screen, or a change of the clock. */
const SCREENS = {
  Plan: ['Find route', 'Back'],
  'the picker': [/^From:/],
  'the time sheet': [/^Depart:/],
  'the result': ['Find route'],
  'a journey under way': ['Find route', { now: '2027-01-12T07:00' }],
  'all departures': ['Find route', 'All departures'],
  'the location rationale': ['Nearest station'],
  'Nearest station': ['Nearest station', 'Continue', 'Allow'],
  Timetable: ['Timetable'],
  Map: ['Map'],
  Saved: ['Saved'],
  Settings: ['Settings'],
  'the question before clearing the map': ['Settings', /^Clear/],
  About: ['Settings', /^About/],
  Feedback: ['Settings', /feedback/i],
};

/** Controls that count every tap, and the one after which the system’s own prompt takes the next. */
const REPEATS = /by one$|^Zoom|^Continue$/;
const CONTROLS =
  ':is(button, [role=radio], [role=checkbox], [role=tab], [role=switch]):not([disabled], [aria-hidden=true] *)';

/** All that a tap can lose or switch, once the page has come to rest. */
const stateOf = page =>
  page.evaluate(async () => {
    const named = selector =>
      [...document.querySelectorAll(selector)]
        .filter(node => node.checkVisibility() && !node.closest('[aria-hidden=true]'))
        .map(node => node.ariaLabel ?? node.textContent);
    const read = () =>
      JSON.stringify({
        records: Object.entries(localStorage)
          .filter(([key]) => key.startsWith('sambung.'))
          .sort()
          .map(([key, text]) => [
            key,
            JSON.parse(text, (field, value) => (field === 'localPath' ? Boolean(value) : value)).data,
          ]),
        screen: named('[role=heading]'),
        switches: named('[aria-checked=true], [aria-selected=true], [aria-expanded=true]'),
      });
    for (let last; last !== (last = read());) await new Promise(resolve => setTimeout(resolve, 250));
    return JSON.parse(read());
  });

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [screen, way] of Object.entries(SCREENS)) {
  test(`a second tap on any control of ${screen} does nothing, or undoes the first`, async ({
    app,
    page,
  }) => {
    test.setTimeout(300_000);
    await app.open({ stored });
    await app.tab('Map');
    await app.text('Offline Cached').waitFor();
    // Has the app write each record as it would, so that writing it again is no change.
    await app.tab('Plan');
    for (const name of ['LRT', 'LRT']) await app.role('checkbox', name).tap();
    await app.tap(/^To work/);
    await stateOf(page);
    const phone = await page.evaluate(() => Object.entries(localStorage));

    async function goThere() {
      await page.evaluate(entries => {
        localStorage.clear();
        entries.forEach(entry => localStorage.setItem(...entry));
      }, phone);
      await app.restart();
      for (const step of way) {
        if (step.now) await app.set(step).then(() => app.text('Not on it?').waitFor());
        else await app.button(step).or(app.role('tab', step)).tap();
      }
      return stateOf(page);
    }

    let before = await goThere();
    const layer = page.locator('body, [aria-modal]').last();
    const controls = layer.locator(CONTROLS).filter({ visible: true });
    const names = () => controls.evaluateAll(nodes => nodes.map(node => node.ariaLabel ?? node.textContent));
    const all = await names();
    expect(all.length).toBeGreaterThan(0);

    for (const [i, name] of all.entries()) {
      let afterOne;
      await doubleTap(controls.nth(i), { between: async () => (afterOne = await stateOf(page)) });
      const afterTwo = await stateOf(page);
      if (REPEATS.test(name)) expect.soft(afterTwo.records, name).toEqual(before.records);
      else if (!isDeepStrictEqual(afterTwo, before)) expect.soft(afterTwo, name).toEqual(afterOne);
      const isAsItWas = isDeepStrictEqual([afterTwo, await names()], [before, all]);
      if (!isAsItWas && i + 1 < all.length) before = await goThere();
    }
  });
}
