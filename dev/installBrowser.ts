import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { findChromium } from './driver/chromium';

// User-entered keys use system fonts, and a minimal Debian install has no Japanese or emoji font.
const APT_PACKAGES = 'chromium-headless-shell fonts-noto-cjk fonts-noto-color-emoji';

if (!findChromium()) {
  const canUseApt = existsSync('/etc/debian_version') && process.getuid?.() === 0;
  execSync(
    canUseApt ? `apt-get update && apt-get install -y ${APT_PACKAGES}` : 'playwright install chromium',
    {
      stdio: 'inherit',
    },
  );
}
