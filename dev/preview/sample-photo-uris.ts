import type { SamplePhotoName } from '../fakes/sample-photos';

const SAMPLE_PHOTOS: Record<string, { uri: string }> = {
  'cat-tortoiseshell': require('../../server/dev/photos/cat-tortoiseshell.jpg'),
  'cat-grey-closeup': require('../../server/dev/photos/cat-grey-closeup.jpg'),
  'cat-tabby-closeup': require('../../server/dev/photos/cat-tabby-closeup.jpg'),
  'dog-porch': require('../../server/dev/photos/dog-porch.jpg'),
  'dogs-at-fence': require('../../server/dev/photos/dogs-at-fence.jpg'),
  'wall-brick': require('../../server/dev/photos/wall-brick.jpg'),
  'wall-siding': require('../../server/dev/photos/wall-siding.jpg'),
} satisfies Record<SamplePhotoName, unknown>;

/** `source` is a sample photo's name, or already a URI. */
export function resolvePhotoUri(source: string): string {
  return SAMPLE_PHOTOS[source]?.uri ?? source;
}
