import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const folder = (name: string): string => fileURLToPath(new URL(name, import.meta.url));

export default defineConfig({
  resolve: { alias: { '@shared': folder('shared'), '@': folder('client') } },
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/native/**', 'test/e2e/**'],
    // Each worker has a connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(4, Math.max(1, availableParallelism() - 1)),
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
