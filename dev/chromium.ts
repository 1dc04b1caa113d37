import which from 'which';

/** Playwright downloads no browser here: it drives the one named by CHROMIUM, or the one on PATH. */
export const launchOptions = {
  executablePath: which.sync(process.env.CHROMIUM || 'chromium'),
  args: ['--disable-gpu', '--disable-quic'],
};

export const PHONE = {
  viewport: { width: 360, height: 740 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-GB',
};
