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
