import { bookmark, TO_KARET } from './support/bookmarks';
import { expect, test } from './support/test';
import { doubleTap, longPress, swipe } from './support/touch';

const FIFTY = Array.from({ length: 50 }, (_, i) => bookmark(`Route ${i}`));

async function openSaved(app, bookmarks) {
  await app.open({ online: false, stored: { bookmarks: { bookmarks } } });
  await app.tab('Saved');
}

test('acceptance 9: bookmark a route, reopen it from Saved, and swipe it away', async ({ app }) => {
  await app.open();
  await app.tab('Saved');
  await app.tap('Plan a route');
  await app.findRoute('Bogor', 'Tebet');
  await app.tap('Save route');
  await expect(app.text('Route saved')).toBeVisible();
  await app.tap('Back');
  await app.tap('Swap origin and destination');
  await app.set({ now: '2027-01-12T15:00' });
  await app.restart();

  await app.tab('Saved');
  await app.tap(/^Bogor → Tebet/);
  await expect(app.button(/^≈?15:\d\d, Board at Bogor/)).toBeVisible();
  await app.tap('Back');
  await expect(app.button('From: Bogor')).toBeVisible();

  await app.tab('Saved');
  await swipe(app.button(/^Bogor → Tebet/), -240);
  await expect(app.text('No saved routes yet')).toBeVisible();
  expect(await app.effects()).toContain('tap');
});

test('a short swipe deletes nothing, and Undo brings back a long one', async ({ app }) => {
  await openSaved(app, [bookmark('Work')]);
  await swipe(app.button(/^Work/), -60);
  await swipe(app.button(/^Work/), 240);
  await app.tap('Undo');
  await expect(app.button(/^Work/)).toBeInViewport();
  expect((await app.effects()).filter(effect => effect === 'tap')).toHaveLength(1);
});

test('a long press renames, up to 40 characters, and the name stays plain text', async ({ app, page }) => {
  await openSaved(app, [bookmark('Work')]);
  await longPress(app.button(/^Work/));
  await app.role('textbox', 'Name').fill(' ');
  await app.tap('Save');
  await expect(app.text('Type a name for this route.')).toBeVisible();
  await app.role('textbox', 'Name').clear();
  await page.keyboard.insertText(`<b>{{x}}</b> $t(saved.title) ${'a'.repeat(30)}`);
  await app.tap('Save');
  await app.restart();
  await app.tab('Saved');
  await expect(app.button(/^<b>/).getByText(/^<b>/)).toHaveText(
    `<b>{{x}}</b> $t(saved.title) ${'a'.repeat(11)}`,
  );
});

test('flags and keeps a route whose station has gone, and outlives a damaged neighbour', async ({ app }) => {
  await openSaved(app, [bookmark('Old office', TO_KARET), { id: 7 }, bookmark('Work')]);
  await expect(app.text('Some saved data could not be read')).toBeVisible();
  await expect(app.button(/^Old office/)).toContainText(/Bogor → Karet.*Station unavailable: Karet/);
  await app.tap(/^Old office/);
  await expect(app.text('Karet is no longer in the timetable.')).toBeVisible();
  await expect(app.button(/^Work/)).toBeVisible();
});

test('refuses the 51st with a reason', async ({ app }) => {
  await openSaved(app, FIFTY);
  await app.tab('Plan');
  await app.findRoute('Depok', 'Tebet');
  await app.tap('Save route');
  await expect(app.text('You can save 50 routes. Delete one to save another.')).toBeVisible();
});

test('on a full disk, says so and keeps the route', async ({ app }) => {
  await openSaved(app, [bookmark('Work')]);
  await app.set({ diskFull: true });
  await swipe(app.button(/^Work/), -240);
  await expect(app.text('Could not save this on your phone')).toBeVisible();
  await expect(app.button(/^Work/)).toBeInViewport({ ratio: 0.95 });
});

test('two routes swiped away can both come back, each by its name', async ({ app, page }) => {
  await openSaved(app, [bookmark('Work'), bookmark('{{Home}}', { modes: ['KRL'] })]);
  const toast = name => page.getByRole('status').filter({ hasText: `Removed “${name}”` });
  for (const name of ['{{Home}}', 'Work']) {
    await swipe(app.button(new RegExp(`^${name}`)), -240);
    await expect(toast(name)).toBeVisible();
  }
  for (const name of ['{{Home}}', 'Work']) await toast(name).getByRole('button', { name: 'Undo' }).tap();
  await expect(app.button(/Bogor → Blok M/)).toHaveCount(2);
});

test('an Undo that a full disk refuses waits for another try', async ({ app }) => {
  await openSaved(app, [bookmark('Work')]);
  await swipe(app.button(/^Work/), -240);
  await expect(app.button('Undo')).toBeVisible();
  await app.set({ diskFull: true });
  await app.tap('Undo');
  await expect(app.text('“Work” is not back yet')).toBeVisible();
  await app.set({ diskFull: false });
  await app.tap('Try again');
  await expect(app.button(/^Work/)).toBeInViewport();
});

test('a double tap on the bookmark leaves the route under its own name', async ({ app }) => {
  await openSaved(app, [bookmark('Work')]);
  await app.tap(/^Work/);
  await doubleTap(app.button('Remove from Saved'));
  await expect(app.text('Route saved')).toBeVisible();
  await expect(app.button('Undo')).toBeHidden();
  await app.restart();
  await app.tab('Saved');
  await expect(app.button(/^Work/)).toBeVisible();
});

for (const [name, before] of [
  ['a half swipe', app => swipe(app.button(/^Work/), -60)],
  ['a rename', app => longPress(app.button(/^Work/)).then(() => app.tap('Save'))],
]) {
  test(`a quick tap after ${name} opens the route`, async ({ app }) => {
    await openSaved(app, [bookmark('Work')]);
    await before(app);
    await app.tap(/^Work/);
    await expect(app.button('Remove from Saved')).toBeVisible();
  });
}

test('the second tap on a dialog’s button or scrim opens no route beneath', async ({ app, page }) => {
  await openSaved(app, FIFTY);
  for (const position of [undefined, { x: 180, y: 140 }]) {
    await longPress(app.button(/^Route 0/));
    await expect(page.getByRole('dialog')).toBeVisible();
    await doubleTap(app.button('Cancel'), { position });
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(app.role('heading', 'Saved')).toBeVisible();
  }
});

test('the hint lies above 50 routes, and tapping the tab returns to it', async ({ app }) => {
  await openSaved(app, FIFTY);
  await expect(app.text('Swipe to delete')).toBeInViewport();
  await swipe(app.button(/^Route 2 /), 0, -300);
  await expect(app.text('Swipe to delete')).not.toBeInViewport();
  await app.tab('Saved');
  await expect(app.text('Swipe to delete')).toBeInViewport();
});
