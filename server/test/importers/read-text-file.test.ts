import { randomUUID } from 'node:crypto';
import { truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { MAX_FILE_BYTES, readTextFile } from '../../src/importers/read-text-file.js';
import { createTemporaryDirectory } from '../support/temporary-directory.js';

const directory = await createTemporaryDirectory();

async function createFile(content) {
  const path = join(directory, randomUUID());
  await writeFile(path, content);
  return path;
}

it('removes the byte order mark', async () => {
  expect(await readTextFile(await createFile('\uFEFFname'))).toBe('name');
});

it('accepts a replacement character in valid UTF-8', async () => {
  expect(await readTextFile(await createFile('a\uFFFD'))).toBe('a\uFFFD');
});

it.each(['latin1', 'utf16le'])('names --encoding for %s bytes', async (encoding) => {
  const path = await createFile(Buffer.from('Clínica', encoding));

  await expect(readTextFile(path)).rejects.toThrow('--encoding');
});

it('decodes the punctuation of windows-1252', async () => {
  const path = await createFile(Buffer.from([0x92, 0xed]));

  expect(await readTextFile(path, 'windows-1252')).toBe('’í');
});

it('refuses an unknown encoding', async () => {
  await expect(readTextFile(await createFile('a'), 'ansi')).rejects.toThrow('"ansi" is unknown');
});

it('refuses a file over 100 MB', async () => {
  const path = await createFile('');
  await truncate(path, MAX_FILE_BYTES + 1);

  await expect(readTextFile(path)).rejects.toThrow('the limit is 100 MB');
});

it('refuses a directory', async () => {
  await expect(readTextFile(directory)).rejects.toThrow('not a regular file');
});
