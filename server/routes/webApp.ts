import { Router, static as serveFiles } from 'express';
import { basename } from 'node:path';

// Expo puts a hash of the content in the name of every bundle and asset.
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
const FOR_EVER = 'public, max-age=31536000, immutable';
const CHECK_EVERY_TIME = 'no-cache';

/** The built web app. Its screens live under `/app`, clear of the API's paths. */
export function webAppRoutes(folder: string): Router {
  return Router()
    .get(['/', '/app{/*screen}'], (_request, response) => {
      response.set('Cache-Control', CHECK_EVERY_TIME).sendFile('index.html', { root: folder });
    })
    .use(
      serveFiles(folder, {
        index: false,
        redirect: false,
        setHeaders(response, path) {
          const isHashed = HASHED_NAME.test(basename(path));
          response.setHeader('Cache-Control', isHashed ? FOR_EVER : CHECK_EVERY_TIME);
        },
      }),
    );
}
