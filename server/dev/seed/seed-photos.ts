import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { storePhoto } from '../../src/modules/media/media.service.js';
import { attachPhotos, type PhotoParentType } from '../../src/modules/media/photos.service.js';
import { DEMO_PHOTOS, type DemoPhoto } from './demo-photos.js';
import type { DemoMapItem } from './demo.types.js';
import type { Seeder } from './seeder.js';

function renderPhoto({ fileName, crop, isMirrored = false }: DemoPhoto): Promise<Buffer> {
  const image = sharp(fileURLToPath(new URL(`../photos/${fileName}`, import.meta.url)));
  return (crop ? image.extract(crop) : image).flop(isMirrored).jpeg({ quality: 95 }).toBuffer();
}

export async function seedPhotos(
  { context, transaction, userIds }: Seeder,
  parentType: PhotoParentType,
  parentId: string,
  item: DemoMapItem,
): Promise<void> {
  const uploaderId = userIds[item.user];
  const storageKeys = [];
  for (const photoKey of item.photos) {
    const content = await renderPhoto(DEMO_PHOTOS[photoKey]);
    storageKeys.push(await storePhoto(context, uploaderId, content));
  }
  await attachPhotos(transaction, { parentType, parentId, uploaderId, storageKeys });
}
