import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { findChromium } from './driver/chromium';

if (!findChromium()) {
  const canUseApt = existsSync('/etc/debian_version') && process.getuid?.() === 0;
  execSync(
    canUseApt
      ? 'apt-get update && apt-get install -y chromium-headless-shell'
      : 'playwright install chromium',
    {
      stdio: 'inherit',
    },
  );
}
