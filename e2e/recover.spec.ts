import { bookmark } from './support/bookmarks';
import { expect, test } from './support/test';

test('a screen that throws leads back to Plan, with the form and the saved routes as they were', async ({
  app,
  page,
}) => {
  await app.open({ online: false, stored: { bookmarks: { bookmarks: [bookmark('Work')] } } });
  await app.chooseEnds('Depok', 'Tebet');
  // No time can be written without `padStart`. React logs what it caught, which is taken here as the proof.
  await page.evaluate(() => {
    const [strings, { padStart }, { error }, logged] = [String.prototype, String.prototype, console, []];
    strings.padStart = () => {
      throw new Error('Broken on purpose');
    };
    console.error = (...parts) => logged.push(...parts);
    window.mend = () => {
      strings.padStart = padStart;
      console.error = error;
      return logged.join();
    };
  });
  await app.tap('Find route');
  await expect(app.text('This screen stopped working')).toBeVisible();
  expect(await page.evaluate(() => window.mend())).toContain('Broken on purpose');

  await app.tap('Try again');
  await expect(app.button('From: Depok')).toBeVisible();
  await app.tab('Saved');
  await expect(app.button(/^Work/)).toBeVisible();
});

test('routes that a newer app saved are left alone, and the rider is told why', async ({ app }) => {
  const bookmarks = '{"version":99,"data":{"routes":["Work"]}}';
  await app.open({ online: false, stored: { bookmarks } });
  await app.findRoute('Depok', 'Tebet');
  await app.tap('Save route');
  await expect(app.text('Some saved data is from a newer Sambung')).toBeVisible();
  await expect(app.button('Save route')).toBeVisible();
  expect((await app.storage())['sambung.bookmarks']).toBe(bookmarks);
});
