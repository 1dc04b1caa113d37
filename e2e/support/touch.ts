export async function centreOf(locator) {
  await locator.hover({ trial: true });
  const box = await locator.boundingBox();
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Real touches. `fingersAt` gives the fingers' places as the gesture goes from 0 to 1. */
export async function gesture(page, fingersAt, { steps = 12, holdMs = 150 } = {}) {
  const devtools = await page.context().newCDPSession(page);
  const send = (type, fingers) =>
    devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map((finger, id) => ({ ...finger, id })),
    });
  await send('touchStart', fingersAt(0));
  for (let step = 1; step <= steps; step++) await send('touchMove', fingersAt(step / steps));
  // A finger lifted in motion is a fling, and Chromium spends the next tap on stopping it.
  await page.waitForTimeout(holdMs);
  await send('touchEnd', []);
  await devtools.detach();
}

export async function swipe(locator, dx, dy = 0) {
  const { x, y } = await centreOf(locator);
  await gesture(locator.page(), t => [{ x: x + dx * (t - 0.5), y: y + dy * (t - 0.5) }]);
}

export async function longPress(locator) {
  const centre = await centreOf(locator);
  await gesture(locator.page(), () => [centre], { steps: 0, holdMs: 800 });
}

/**
 * A test taps faster than any rider, and the app would take two of its taps on one spot for a double tap. So each
 * tap is stamped a second later than the one before, but for those of `doubleTap`. No test has to wait for that.
 */
export const paceTaps = page =>
  page.addInitScript(() => {
    let pauses = 0;
    addEventListener(
      'click',
      event => {
        if (!window.isSecondTap) pauses += 1000;
        Object.defineProperty(event, 'timeStamp', { value: event.timeStamp + pauses, configurable: true });
      },
      { capture: true },
    );
  });

/** Two real taps on one spot, whatever lies there by the second. They are `gapMs` apart however slow the machine. */
export async function doubleTap(locator, { gapMs = 150, position, between } = {}) {
  const page = locator.page();
  const finger = position ?? (await centreOf(locator));
  const devtools = await page.context().newCDPSession(page);
  async function tapAt(ms) {
    const timestamp = ms / 1000;
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [finger], timestamp });
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
    // The click follows the touch, by the next frame.
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  const start = Date.now();
  await tapAt(start);
  await between?.();
  await page.evaluate(() => (window.isSecondTap = true));
  await page.waitForTimeout(Math.max(0, start + gapMs - Date.now()));
  await tapAt(start + gapMs);
  await page.evaluate(() => (window.isSecondTap = false));
  await devtools.detach();
}
