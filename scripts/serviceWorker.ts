import { generateSW } from 'workbox-build';

export async function writeServiceWorker(webDir: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: `${webDir}/sw.js`,
    cacheId: 'rackwalk',
    globDirectory: webDir,
    // The toast library exports every icon font, and the app draws with one.
    globPatterns: ['**/{*.{html,js,css,png,ico,webmanifest},{Feather.,Nunito_}*.ttf}'],
    // The default leaves out any node_modules folder, which is where Expo exports the fonts.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 20_000_000,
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
}
