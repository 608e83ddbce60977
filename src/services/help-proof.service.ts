import type { Adapters } from '@/adapters';
import type { Coordinate } from '@/types/geo.types';
import {
  checkAnimalLabels,
  checkLocationFix,
  type AnimalCheck,
  type HelpProof,
  type LocationCheck,
} from '@/utils/help-proof';

import { requestLocationFix, type LocationFixResult } from './location.service';

type ProofAdapters = Pick<Adapters, 'imageLabeler' | 'location' | 'photoFiles'>;

/** Labels the photo and deletes it, with its upright copy, whatever the outcome. */
async function checkPhoto(
  { imageLabeler, photoFiles }: ProofAdapters,
  photoUri: string,
): Promise<AnimalCheck> {
  const temporaryUris = [photoUri];
  try {
    // The labeler ignores EXIF orientation on iOS.
    const uprightUri = await photoFiles.encodeJpeg(photoUri);
    temporaryUris.push(uprightUri);
    return checkAnimalLabels(await imageLabeler.labelImage(uprightUri));
  } catch {
    return { result: 'labeler_error' };
  } finally {
    await Promise.all(temporaryUris.map((uri) => photoFiles.deleteTemporaryFile(uri)));
  }
}

function checkFixResult(fixResult: LocationFixResult, target: Coordinate): LocationCheck {
  if (fixResult.status !== 'found') return { result: fixResult.status };
  if (!fixResult.isPrecise) return { result: 'approximate' };
  return checkLocationFix(fixResult.fix, target, Date.now());
}

/** Runs both checks on the device, without any request. The file at `photoUri` is deleted. */
export async function collectHelpProof(
  adapters: ProofAdapters,
  photoUri: string,
  target: Coordinate,
): Promise<HelpProof> {
  const [animal, fixResult] = await Promise.all([
    checkPhoto(adapters, photoUri),
    requestLocationFix(adapters.location),
  ]);
  return { animal, location: checkFixResult(fixResult, target) };
}
