import { access, constants, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { StartupError } from '../startup-error.js';
import type { MediaStore } from './media-store.js';

export async function prepareMediaDirectory(mediaDirectory: string): Promise<void> {
  try {
    await mkdir(mediaDirectory, { recursive: true });
    await access(mediaDirectory, constants.W_OK);
  } catch (error) {
    throw new StartupError(`MEDIA_DIRECTORY (${mediaDirectory}) is not writable: ${String(error)}`);
  }
}

export function createDiskMediaStore(mediaDirectory: string): MediaStore {
  // File names start with a UUID, so two characters spread them over 256 subdirectories.
  const getPath = (fileName: string) => join(mediaDirectory, fileName.slice(0, 2), fileName);
  return {
    async write(fileName, content) {
      const path = getPath(fileName);
      await mkdir(dirname(path), { recursive: true });
      await writeFile(path, content, { flush: true });
    },
    async read(fileName) {
      try {
        return await readFile(getPath(fileName));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },
    delete: (fileName) => rm(getPath(fileName), { force: true }),
  };
}
