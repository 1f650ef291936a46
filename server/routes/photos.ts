import { Router, type RequestHandler } from 'express';
import multer, { MulterError } from 'multer';
import { z } from 'zod';

import { id } from '@shared/schema/fields';
import { photoUploadSchema } from '@shared/schema/sync';

import type { ServerContext } from '../context';
import { callerOf, requireActiveSubscription } from '../lib/authenticate';
import { ApiError, errorText } from '../lib/errors';
import { parseInput } from '../lib/parseInput';
import { findPhotoFile, storePhoto } from '../services/photos';

const MAX_PHOTO_MB = 15;

const photoPathSchema = z.object({ key: id });
const photoQuerySchema = z.object({ size: z.enum(['full', 'thumb']).default('full') });

// Held in memory, so an upload that is cut short leaves nothing on disk.
const parseForm = multer({
  limits: { fileSize: MAX_PHOTO_MB * 1024 * 1024, files: 1, fields: 10, fieldSize: 1024 },
}).single('file');

const readForm: RequestHandler = (request, response, next) => {
  parseForm(request, response, (error: unknown) => next(error && refusalOfForm(error)));
};

function refusalOfForm(error: unknown): ApiError {
  return error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
    ? new ApiError('too_large', `A photo can be up to ${MAX_PHOTO_MB} MB`)
    : new ApiError('invalid_request', `The form could not be read: ${errorText(error)}`);
}

export function photoRoutes(context: ServerContext): Router {
  return Router()
    .post('/photos', readForm, async (request, response) => {
      const fields = parseInput(photoUploadSchema, request.body);
      if (!request.file) throw new ApiError('invalid_request', 'file: The photo is missing');
      const upload = { ...fields, bytes: request.file.buffer };
      response.json({ remoteKey: await storePhoto(context, callerOf(response).user, upload) });
    })
    .get('/photos/:key', requireActiveSubscription, async (request, response) => {
      const { key } = parseInput(photoPathSchema, request.params);
      const { size } = parseInput(photoQuerySchema, request.query);
      const path = await findPhotoFile(context.db, callerOf(response).user, key, size);
      // It stays `no-store`: on a shared tablet, the HTTP cache would outlast the user's access.
      response.sendFile(path, { root: context.settings.PHOTO_DIR, cacheControl: false });
    });
}
