import { existsSync } from 'node:fs';

import which from 'which';

/** Debian's build without a window comes first, since it opens pages fastest. */
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];
const INSTALLED_APPS = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** The browser that `CHROME_BIN` names, or else one on this computer. Undefined means Playwright's own. */
export function findChromium(): string | undefined {
  const onPath = NAMES.map((name) => which.sync(name, { nothrow: true })).find((path) => path !== null);
  return process.env.CHROME_BIN || (onPath ?? INSTALLED_APPS.find((path) => existsSync(path)));
}
