import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer, { diskStorage, MulterError } from 'multer';
import { ProblemError } from '../../http/problem.js';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
const MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024;

// Uploads wait in the system's temporary directory, so memory does not grow with their number.
const parseMultipartBody = promisify(
  multer({
    storage: diskStorage({}),
    limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 5, fieldSize: 1024 },
  }).single('photo'),
);

function createTooLargeProblem(): ProblemError {
  return new ProblemError('payload_too_large', `photo must not exceed ${MAX_PHOTO_BYTES} bytes`);
}

function createInvalidUploadProblem(): ProblemError {
  return new ProblemError('invalid_input', 'body must be multipart with one file named photo', {
    errors: { photo: ['must be one file'] },
  });
}

function rejectUpload(error: unknown): never {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    throw createTooLargeProblem();
  }
  if (error instanceof Error && 'syscall' in error) {
    throw new ProblemError('service_unavailable', 'the upload cannot be buffered', {
      cause: error,
    });
  }
  throw createInvalidUploadProblem();
}

/** Returns the path of a temporary file, which the caller must delete. */
export async function receivePhotoUpload(request: Request, response: Response): Promise<string> {
  if (Number(request.headers['content-length']) > MAX_PHOTO_BYTES + MAX_MULTIPART_OVERHEAD_BYTES) {
    throw createTooLargeProblem();
  }
  await parseMultipartBody(request, response).catch(rejectUpload);
  if (!request.file) throw createInvalidUploadProblem();
  return request.file.path;
}
