import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer, { diskStorage, MulterError } from 'multer';
import { readBodyWithinLimit } from '../../http/body-limit.js';
import { ProblemError } from '../../http/problem.js';

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
const MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024;

// Uploads wait in the system's temporary directory, so memory does not grow with their number.
const parseMultipartBody = promisify(
  multer({
    storage: diskStorage({}),
    limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 5, fieldSize: 1024 },
  }).single('photo'),
);

function createInvalidUploadProblem(): ProblemError {
  return new ProblemError('invalid_input', 'body must be multipart with one file named photo', {
    errors: { photo: ['must be one file'] },
  });
}

function rejectUpload(error: unknown): never {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    throw new ProblemError('payload_too_large', `photo must not exceed ${MAX_PHOTO_BYTES} bytes`);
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
  await readBodyWithinLimit(request, MAX_PHOTO_BYTES + MAX_MULTIPART_OVERHEAD_BYTES, async () => {
    await parseMultipartBody(request, response).catch(rejectUpload);
    // The body was refused for its length while the parser was still reading it.
    if (response.headersSent && request.file) await rm(request.file.path, { force: true });
  });
  if (!request.file) throw createInvalidUploadProblem();
  return request.file.path;
}
