import { readFile, rm } from 'node:fs/promises';
import { callbackify } from 'node:util';
import { Router, type RequestHandler } from 'express';
import multer, { diskStorage, MulterError } from 'multer';
import pLimit from 'p-limit';
import { z } from 'zod';

import { id } from '@shared/schema/fields';
import { photoUploadSchema } from '@shared/schema/sync';

import type { ServerContext } from '../context';
import { callerOf, requireActiveSubscription } from '../lib/authenticate';
import { ApiError, errorText } from '../lib/errors';
import { parseInput } from '../lib/parseInput';
import { findPhotoFile, storePhoto } from '../services/photos';
import { incomingFolder, namingFullDisk } from '../services/photos/files';

const MAX_PHOTO_MB = 15;
const UPLOADS_IN_MEMORY = 4;

const photoPathSchema = z.object({ key: id });
const photoQuerySchema = z.object({ size: z.enum(['full', 'thumb']).default('full') });

/** Uploads wait on disk, so memory does not grow with their number. */
function receiveForm(photoDir: string): RequestHandler {
  const parseForm = multer({
    limits: {
      fileSize: MAX_PHOTO_MB * 1024 * 1024,
      files: 1,
      fields: 10,
      fieldSize: 1024,
      fieldNestingDepth: 0,
    },
    storage: diskStorage({
      destination: (_request, _file, done) => callbackify(incomingFolder)(photoDir, done),
    }),
  }).single('file');
  return (request, response, next) => {
    parseForm(request, response, (error: unknown) => next(error && refusalOfForm(error)));
  };
}

function refusalOfForm(error: unknown): unknown {
  if (error instanceof Error && 'syscall' in error) return namingFullDisk(error);
  return error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
    ? new ApiError('too_large', `A photo can be up to ${MAX_PHOTO_MB} MB`)
    : new ApiError('invalid_request', `The form could not be read: ${errorText(error)}`);
}

export function photoRoutes(context: ServerContext): Router {
  const inTurn = pLimit(UPLOADS_IN_MEMORY);
  return Router()
    .post('/photos', receiveForm(context.settings.PHOTO_DIR), async ({ body, file }, response) => {
      if (!file) throw new ApiError('invalid_request', 'file: The photo is missing');
      const remoteKey = await inTurn(async () => {
        const upload = { ...parseInput(photoUploadSchema, body), bytes: await readFile(file.path) };
        return storePhoto(context, callerOf(response).user, upload);
      }).finally(() => rm(file.path, { force: true }));
      response.json({ remoteKey });
    })
    .get('/photos/:key', requireActiveSubscription, async (request, response) => {
      const { key } = parseInput(photoPathSchema, request.params);
      const { size } = parseInput(photoQuerySchema, request.query);
      const path = await findPhotoFile(context.db, callerOf(response).user, key, size);
      // It stays `no-store`: on a shared tablet, the HTTP cache would outlast the user's access.
      response.sendFile(path, { root: context.settings.PHOTO_DIR, cacheControl: false });
    });
}
