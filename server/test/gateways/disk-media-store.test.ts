import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createDiskMediaStore } from '../../src/gateways/disk-media-store.js';
import { createTemporaryDirectory } from '../support/temporary-directory.js';
import { testMediaStoreContract } from './media-store-contract.js';

const directory = await createTemporaryDirectory();
const regularFilePath = join(directory, 'not-a-directory');
await writeFile(regularFilePath, '');

testMediaStoreContract(
  createDiskMediaStore(join(directory, 'media')),
  createDiskMediaStore(regularFilePath),
);
