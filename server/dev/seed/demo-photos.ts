import type { Region } from 'sharp';

export interface DemoPhoto {
  /** In dev/photos. */
  fileName: string;
  crop?: Region;
  isMirrored?: boolean;
}

export const DEMO_PHOTOS = {
  calico: { fileName: 'cat-tortoiseshell.jpg' },
  calicoMirrored: { fileName: 'cat-tortoiseshell.jpg', isMirrored: true },
  calicoFace: {
    fileName: 'cat-tortoiseshell.jpg',
    crop: { left: 150, top: 250, width: 1150, height: 950 },
  },
  tabby: { fileName: 'cat-tabby-closeup.jpg' },
  tabbyMirrored: { fileName: 'cat-tabby-closeup.jpg', isMirrored: true },
  greyCat: { fileName: 'cat-grey-closeup.jpg' },
  greyCatMirrored: { fileName: 'cat-grey-closeup.jpg', isMirrored: true },
  blackDog: { fileName: 'dog-porch.jpg' },
  blackDogCloseup: {
    fileName: 'dog-porch.jpg',
    crop: { left: 40, top: 185, width: 400, height: 375 },
    isMirrored: true,
  },
  spaniels: {
    fileName: 'dogs-at-fence.jpg',
    crop: { left: 65, top: 230, width: 950, height: 950 },
  },
  upperSpaniel: {
    fileName: 'dogs-at-fence.jpg',
    crop: { left: 220, top: 300, width: 440, height: 400 },
  },
  lowerSpaniel: {
    fileName: 'dogs-at-fence.jpg',
    crop: { left: 400, top: 660, width: 440, height: 420 },
  },
  sidingWall: { fileName: 'wall-siding.jpg' },
} satisfies Record<string, DemoPhoto>;

export type DemoPhotoKey = keyof typeof DEMO_PHOTOS;
