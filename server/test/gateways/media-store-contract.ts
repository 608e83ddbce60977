import { randomBytes, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import type { MediaStore } from '../../src/gateways/media-store.js';

const createFileName = () => `${randomUUID()}-full.jpg`;

/** Declares the tests that every `MediaStore` must pass. `brokenStore` cannot reach its storage. */
export function testMediaStoreContract(store: MediaStore, brokenStore: MediaStore) {
  test('reads the bytes that were written', async () => {
    const [fileName, content] = [createFileName(), randomBytes(2_000_000)];

    await store.write(fileName, content);

    expect((await store.read(fileName))?.equals(content)).toBe(true);
  });

  test('keeps concurrent writes apart', async () => {
    const fileNames = Array.from({ length: 20 }, createFileName);

    await Promise.all(fileNames.map((fileName) => store.write(fileName, Buffer.from(fileName))));

    const contents = await Promise.all(fileNames.map((fileName) => store.read(fileName)));
    expect(contents.map(String)).toEqual(fileNames);
  });

  test('reads null for an absent file', async () => {
    expect(await store.read(createFileName())).toBeNull();
  });

  test('reads null for a deleted file', async () => {
    const fileName = createFileName();
    await store.write(fileName, Buffer.from('content'));

    await store.delete(fileName);

    expect(await store.read(fileName)).toBeNull();
  });

  test('deletes an absent file without an error', async () => {
    await expect(store.delete(createFileName())).resolves.toBeUndefined();
  });

  test('rejects a write when the storage fails', async () => {
    await expect(brokenStore.write(createFileName(), Buffer.from('content'))).rejects.toThrow();
  });

  test('rejects a read when the storage fails, instead of reporting an absent file', async () => {
    await expect(brokenStore.read(createFileName())).rejects.toThrow();
  });
}
