// npm runs `prepare` after installing in a checkout, and also, in a clone of its own, when Nodori is
// installed from a git URL. Only the second needs the web build.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const isCheckout = realpathSync(process.env.INIT_CWD).startsWith(process.cwd());
execSync(isCheckout ? 'npm run assets' : 'npm run build:web', { stdio: 'inherit' });
