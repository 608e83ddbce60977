import { ApiError } from '@/utils/api-error';
import { requestApi, type RequestOptions } from './api';
import { getAdapters } from './service-adapters';

const UPLOAD_TIMEOUT_MS = 120_000;

interface UploadOptions extends Pick<RequestOptions, 'signal' | 'userId'> {
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** The API returns photo URLs relative to its origin, unless its `PUBLIC_URL` is set. */
export function resolvePhotoUrl(url: string): string {
  return url.startsWith('/') ? getAdapters().apiBaseUrl + url : url;
}

/** Stores a copy of a picked photo without its metadata, and resolves to the copy's name. */
export async function importPhoto(sourceUri: string): Promise<string> {
  const { photoFiles } = getAdapters();
  return photoFiles.storePhoto(await photoFiles.encodeJpeg(sourceUri));
}

export function getPhotoUri(photoName: string): string {
  return getAdapters().photoFiles.getPhotoUri(photoName);
}

export async function deletePhotos(photoNames: readonly string[]): Promise<void> {
  const { photoFiles } = getAdapters();
  await Promise.all(photoNames.map((photoName) => photoFiles.deletePhoto(photoName)));
}

/** Uploads a photo that `importPhoto` stored, and resolves to its `storage_key`. */
export async function uploadPhoto(photoName: string, options: UploadOptions = {}): Promise<string> {
  const { photoFiles } = getAdapters();
  const { onProgress, ...requestOptions } = options;
  // React Native reports an unreadable file as a network error, which would be retried forever.
  if (!(await photoFiles.hasPhoto(photoName))) {
    throw new ApiError('photo_missing', `Photo file ${photoName} does not exist`);
  }
  const form = new FormData();
  await photoFiles.appendPhotoPart(form, 'photo', photoName);
  const { storage_key } = await requestApi('post', '/media', {
    ...requestOptions,
    body: form,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
  });
  return storage_key;
}
