import { readFileSync } from 'node:fs';
import { describe, expect, it, onTestFinished } from 'vitest';

import { ERROR_STATUS } from '@shared/schema/errors';

import { buildOpenApi, OPEN_API_FILE } from '../../scripts/openApi/document';
import { ENDPOINTS } from '../../scripts/openApi/endpoints';
import { apiRoutes } from '../../server/routes';
import { startTestServer } from '../support/testServer';

const committed = readFileSync(OPEN_API_FILE, 'utf8');

describe('the API documents', () => {
  it('match the schemas', () => {
    expect(JSON.parse(committed), 'Run npm run docs:api').toEqual(buildOpenApi());
  });

  it('list exactly the routes that the server has', async () => {
    const server = await startTestServer();
    onTestFinished(() => server.stop());

    const served = apiRoutes(server.context)
      .flatMap((router) => router.stack.flatMap(({ route }) => route ?? []))
      .flatMap(({ path, stack }) =>
        stack.map(({ method }) => `${method.toUpperCase()} ${path.replace(/:(\w+)/g, '{$1}')}`),
      );
    expect(new Set(Object.keys(ENDPOINTS))).toEqual(new Set(served));
  });

  it('define every schema that they refer to, and no other', () => {
    const referred = new Set(committed.match(/(?<=#\/components\/schemas\/)[^"]+/g));

    expect(new Set(Object.keys(JSON.parse(committed).components.schemas))).toEqual(referred);
  });

  it('explain every error code', () => {
    const guide = readFileSync('docs/api.md', 'utf8');

    expect(Object.keys(ERROR_STATUS).filter((code) => !guide.includes(`\`${code}\``))).toEqual([]);
  });
});
