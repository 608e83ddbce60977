import { rm } from 'node:fs/promises';
import { defineRoute } from '../../http/route.js';
import { consumeRateLimit } from '../rate-limits/rate-limits.service.js';
import { getPhotoFileOperation, uploadPhotoOperation } from './media.schemas.js';
import { readSignedPhoto, storePhoto } from './media.service.js';
import { receivePhotoUpload } from './photo-upload.js';

export const mediaRoutes = [
  defineRoute(uploadPhotoOperation, async ({ context, user, request, response }) => {
    await consumeRateLimit(context, context.database, 'photos', user.id);
    const uploadPath = await receivePhotoUpload(request, response);
    try {
      return { status: 201, body: { storage_key: await storePhoto(context, user.id, uploadPath) } };
    } finally {
      await rm(uploadPath, { force: true });
    }
  }),

  defineRoute(getPhotoFileOperation, async ({ context, params, query, response }) => {
    const content = await readSignedPhoto(
      context,
      { storageKey: params.storage_key, variant: params.variant, expires: query.expires },
      query.signature,
    );
    response
      .set({
        'Content-Type': 'image/jpeg',
        'Cache-Control': 'private, max-age=3600, immutable',
        'X-Content-Type-Options': 'nosniff',
      })
      .send(content);
  }),
];
