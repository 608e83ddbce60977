import type { ImageLabel } from '@/adapters';
import type { Coordinate, LocationFix } from '@/types/geo.types';

import { calculateDistanceMeters } from './geo';

const MIN_LABEL_CONFIDENCE = 0.6;
export const MAX_PROOF_DISTANCE_METERS = 150;
const MAX_FIX_ACCURACY_METERS = 150;
export const MAX_FIX_AGE_MS = 120_000;

/** ML Kit's animal labels, without insects and the ambiguous ones such as "Boxer", plus "Animal". */
// prettier-ignore
const ANIMAL_LABELS = new Set([
  'animal', 'cat', 'dog', 'bird', 'pet',
  'shetland sheepdog', 'dalmatian', 'cairn terrier', 'basset hound',
  'ragdoll', 'pixie-bob', 'sphynx',
  'waterfowl', 'duck', 'penguin',
  'horse', 'cattle', 'bull', 'herd', 'gerbil', 'bear', 'seal', 'turtle', 'crocodile', 'pomacentridae',
]);

export interface AnimalCheck {
  result: 'passed' | 'no_animal' | 'labeler_error';
}

export type LocationCheck =
  | { result: 'passed' | 'too_far'; distanceMeters: number }
  | { result: 'mocked' | 'stale' | 'inaccurate' }
  // No usable fix was obtained.
  | { result: 'approximate' | 'denied' | 'unavailable' | 'timeout' };

export interface HelpProof {
  animal: AnimalCheck;
  location: LocationCheck;
}

/** Compares whole labels, because "Hot dog" and "Cathedral" contain an animal's name. */
export function checkAnimalLabels(labels: ImageLabel[]): AnimalCheck {
  const hasAnimal = labels.some(
    ({ text, confidence }) =>
      confidence >= MIN_LABEL_CONFIDENCE && ANIMAL_LABELS.has(text.toLowerCase()),
  );
  return { result: hasAnimal ? 'passed' : 'no_animal' };
}

/** `now` is epoch milliseconds on the device's clock, like `fix.timestamp`. */
export function checkLocationFix(fix: LocationFix, target: Coordinate, now: number): LocationCheck {
  if (fix.isMocked) return { result: 'mocked' };
  if (now - fix.timestamp >= MAX_FIX_AGE_MS) return { result: 'stale' };
  if (fix.accuracyMeters === null || fix.accuracyMeters > MAX_FIX_ACCURACY_METERS) {
    return { result: 'inaccurate' };
  }
  const distanceMeters = calculateDistanceMeters(fix, target);
  const result = distanceMeters <= MAX_PROOF_DISTANCE_METERS ? 'passed' : 'too_far';
  return { result, distanceMeters };
}

export function isProofVerified({ animal, location }: HelpProof): boolean {
  return animal.result === 'passed' && location.result === 'passed';
}
