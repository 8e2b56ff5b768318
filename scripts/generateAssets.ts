// Makes the files that come from installed packages, and so are not committed.
import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';

import { subsetJapaneseFonts } from './japaneseFonts';
import { collectLicences } from './licences';

const FOLDER = 'assets/generated';

mkdirSync(FOLDER, { recursive: true });
copyFileSync(require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'), 'public/canvaskit.wasm');
writeFileSync(`${FOLDER}/licences.json`, JSON.stringify(collectLicences()));
void subsetJapaneseFonts(FOLDER);
