import { mkdirSync, readdirSync, renameSync, rmSync } from 'node:fs';

import { exportApp } from './expo';
import { writeServiceWorker } from './serviceWorker';

const OUTPUT = 'dist/web';
const SCRIPTS = `${OUTPUT}/_expo/static/js/web`;
const SOURCE_MAPS = 'dist/web-maps';

/** They hold the source, so they leave the folder that is served. */
function moveSourceMaps(): void {
  rmSync(SOURCE_MAPS, { recursive: true, force: true });
  mkdirSync(SOURCE_MAPS);
  for (const name of readdirSync(SCRIPTS)) {
    if (name.endsWith('.map')) renameSync(`${SCRIPTS}/${name}`, `${SOURCE_MAPS}/${name}`);
  }
}

exportApp(OUTPUT, ['--platform', 'web']);
moveSourceMaps();
void writeServiceWorker(OUTPUT);
