import type { ImageLabel } from '@/adapters';

/** The labels that the fake labeler returns for each sample photo. They are invented values. */
export const SAMPLE_PHOTO_LABELS = {
  'cat-tortoiseshell': [{ text: 'Cat', confidence: 0.96 }],
  'cat-grey-closeup': [{ text: 'Cat', confidence: 0.93 }],
  'cat-tabby-closeup': [{ text: 'Cat', confidence: 0.9 }],
  'dog-porch': [{ text: 'Dog', confidence: 0.82 }],
  'dogs-at-fence': [{ text: 'Dog', confidence: 0.78 }],
  'wall-brick': [{ text: 'Brick', confidence: 0.88 }],
  'wall-siding': [{ text: 'Wall', confidence: 0.74 }],
} satisfies Record<string, ImageLabel[]>;

export type SamplePhotoName = keyof typeof SAMPLE_PHOTO_LABELS;
