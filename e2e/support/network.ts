/** The names of the files on the pretend phone. */
export const downloadedFiles = page =>
  page.evaluate(async () => (await (await caches.open('sambung')).keys()).map(file => file.url));

/** The web's AppState reports "active" on this event. */
export const comeToForeground = page =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
