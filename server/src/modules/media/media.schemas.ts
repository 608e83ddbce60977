import { z } from 'zod';
import { createQueryNumberSchema, MAX_PHOTO_COUNT, uuidSchema } from '../../http/common.schemas.js';
import { defineOperation } from '../../http/operation.js';
import { PHOTO_VARIANTS } from './media-files.js';

const storageKeySchema = z.string().regex(/^[\w.-]{1,100}$/);

export function createStorageKeysSchema(minCount: number) {
  return z
    .array(storageKeySchema)
    .min(minCount)
    .max(MAX_PHOTO_COUNT)
    .refine((keys) => new Set(keys).size === keys.length, 'must not repeat a storage key');
}

/** An edit lists the `storage_key` of each photo that it keeps, beside those of new uploads. */
export const photoSchema = z
  .object({
    id: uuidSchema,
    storage_key: z.string(),
    url: z.string(),
    thumbnail_url: z.string(),
  })
  .meta({ id: 'Photo' });

export const uploadPhotoOperation = defineOperation({
  operationId: 'uploadPhoto',
  method: 'post',
  path: '/media',
  summary: 'Upload a JPEG photo',
  access: 'user',
  bodyContentType: 'multipart/form-data',
  body: z.object({ photo: z.unknown().meta({ type: 'string', format: 'binary' }) }),
  responses: { 201: z.object({ storage_key: z.string() }) },
});

export const getPhotoFileOperation = defineOperation({
  operationId: 'getPhotoFile',
  method: 'get',
  path: '/media/{storage_key}/{variant}',
  summary: 'Download a photo through a signed URL',
  access: 'public',
  params: z.object({ storage_key: storageKeySchema, variant: z.enum(PHOTO_VARIANTS) }),
  query: z.object({
    expires: createQueryNumberSchema(0, Number.MAX_SAFE_INTEGER),
    signature: z.string().max(100),
  }),
  responseContentType: 'image/jpeg',
  responses: { 200: z.unknown().meta({ type: 'string', format: 'binary' }) },
});

export type Photo = z.infer<typeof photoSchema>;
