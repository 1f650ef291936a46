import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const folder = (name: string): string => fileURLToPath(new URL(name, import.meta.url));

export default defineConfig({
  resolve: { alias: { '@shared': folder('shared'), '@': folder('client') } },
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/native/**', 'test/e2e/**'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
