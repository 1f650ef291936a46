import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { COLLEAGUE, TEST_LOGINS } from '../dev/seed/logins';
import { WAREHOUSES } from '../dev/seed/warehouses';

interface Bundle {
  name: string;
  folder: string;
  sourceMaps?: string;
  /** The only folders that it may be built from. The first holds its entry point. */
  madeOf: [string, ...string[]];
}

const APP: Bundle['madeOf'] = ['client', 'shared', 'assets', 'node_modules'];
const BUNDLES: Bundle[] = [
  { name: 'server', folder: 'dist/server', madeOf: ['server', 'shared'] },
  { name: 'web', folder: 'dist/web', sourceMaps: 'dist/web-maps', madeOf: APP },
  { name: 'iOS', folder: 'dist/native/_expo/static/js/ios', madeOf: APP },
  { name: 'Android', folder: 'dist/native/_expo/static/js/android', madeOf: APP },
];

const SAMPLE_TEXTS = [
  ...[...Object.values(TEST_LOGINS), COLLEAGUE].flatMap(({ email, name }) => [email, name]),
  ...WAREHOUSES.map(({ site }) => site.name),
];

function filesIn(folder: string): string[] {
  if (!existsSync(folder)) return [];
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .map((name) => join(folder, name))
    .filter((path) => statSync(path).isFile());
}

/** From the repository's root. A source without a leading slash or dots is the bundler's own. */
function sourcesOf(sourceMap: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMap, 'utf8'));
  return sources.flatMap((source) => /^(?:\/|(?:\.\.\/)+)(.+)/.exec(source)?.[1] ?? []);
}

function sampleTextsIn(file: string): string[] {
  const bytes = readFileSync(file);
  // Hermes stores text with accents as UTF-16.
  return SAMPLE_TEXTS.filter(
    (text) => bytes.includes(text) || bytes.includes(Buffer.from(text, 'utf16le')),
  );
}

function problemsOf({ folder, sourceMaps = folder, madeOf }: Bundle): string[] {
  const sources = filesIn(sourceMaps)
    .filter((file) => file.endsWith('.map'))
    .flatMap(sourcesOf);
  if (!sources.includes(`${madeOf[0]}/index.ts`)) {
    return ['not built; run `npm run build && npm run build:native` first'];
  }
  return [
    ...sources
      .filter((source) => !madeOf.some((allowed) => source.startsWith(`${allowed}/`)))
      .map((source) => `built from ${source}`),
    ...filesIn(folder).flatMap((file) => sampleTextsIn(file).map((text) => `"${text}" in ${file}`)),
  ];
}

for (const bundle of BUNDLES) {
  const problems = problemsOf(bundle);
  for (const problem of problems) console.error(`${bundle.name}: ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
  else console.log(`${bundle.name}: no development code, test login or sample data`);
}
