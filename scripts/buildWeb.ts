import { mkdirSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { generateSW } from 'workbox-build';

import { exportApp } from './expo';

const OUTPUT = 'dist/web';
const SCRIPTS = `${OUTPUT}/_expo/static/js/web`;
const SOURCE_MAPS = 'dist/web-maps';
const MEGABYTE = 1_000_000;

/** They hold the source, so they leave the folder that is served. */
function moveSourceMaps(): void {
  rmSync(SOURCE_MAPS, { recursive: true, force: true });
  mkdirSync(SOURCE_MAPS);
  for (const name of readdirSync(SCRIPTS)) {
    if (name.endsWith('.map')) renameSync(`${SCRIPTS}/${name}`, `${SOURCE_MAPS}/${name}`);
  }
}

async function writeServiceWorker(): Promise<void> {
  const { count, size, warnings } = await generateSW({
    swDest: `${OUTPUT}/sw.js`,
    cacheId: 'rackwalk',
    globDirectory: OUTPUT,
    // The toast library exports every icon font, and the app draws with one.
    globPatterns: ['**/{*.{html,js,css,png,ico,webmanifest},{Feather.,Nunito_}*.ttf}'],
    // The default leaves out any node_modules folder, which is where Expo exports the fonts.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 20 * MEGABYTE,
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [/^\/(\?|$)/, /^\/app([/?]|$)/],
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  // Each warning is a file left out, without which the app would not open offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  console.log(`The service worker keeps ${count} files (${(size / MEGABYTE).toFixed(1)} MB).`);
}

exportApp(OUTPUT, ['--platform', 'web']);
moveSourceMaps();
void writeServiceWorker();
