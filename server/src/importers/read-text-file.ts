import { isUtf8 } from 'node:buffer';
import { readFile, stat } from 'node:fs/promises';
import iconv from 'iconv-lite';
import { ImportError } from './import.types.js';

export const MAX_FILE_BYTES = 100 * 1024 * 1024;

const REPLACEMENT_CHARACTER = '\uFFFD';

/** Returns the decoded content without a byte order mark. */
export async function readTextFile(path: string, encoding = 'utf-8'): Promise<string> {
  if (!iconv.encodingExists(encoding)) {
    throw new ImportError(`--encoding "${String(encoding)}" is unknown; try windows-1252`);
  }
  const fileStats = await stat(path);
  if (!fileStats.isFile()) {
    throw new ImportError(`${path} is not a regular file`);
  }
  if (fileStats.size > MAX_FILE_BYTES) {
    throw new ImportError(`${path} has ${fileStats.size} bytes; the limit is 100 MB`);
  }

  const bytes = await readFile(path);
  const text = iconv.decode(bytes, encoding);
  const hasInvalidBytes = text.includes(REPLACEMENT_CHARACTER) && !isUtf8(bytes);
  if (hasInvalidBytes || text.includes('\0')) {
    throw new ImportError(
      `${path} is not ${encoding} text; pass its encoding, e.g. --encoding windows-1252 or --encoding utf-16`,
    );
  }
  return text;
}
