/** Each method resolves to URIs of files that still carry metadata; cancelling gives `[]`. */
export interface PhotoPickerAdapter {
  /** Opens the system camera. Requires `CameraAdapter`'s permission. */
  takePhoto(): Promise<string[]>;
  /** `maxCount` must be at least 1. */
  pickFromGallery(maxCount: number): Promise<string[]>;
  /** The result of a pick during which Android destroyed the activity. Returned once. */
  getPendingPhotos(): Promise<string[]>;
}

/**
 * A stored photo is identified by its `fileName`, relative to the document directory, because the
 * directory's absolute path changes when iOS updates the app. Persist names, never URIs.
 */
export interface PhotoFilesAdapter {
  /** Writes an upright JPEG without metadata, at most 1600 px long, to a temporary file. */
  encodeJpeg(sourceUri: string): Promise<string>;
  /** Moves a temporary file into the document directory and resolves to its `fileName`. */
  storePhoto(temporaryUri: string): Promise<string>;
  /** The current URI of a stored photo, for display. */
  getPhotoUri(fileName: string): string;
  hasPhoto(fileName: string): Promise<boolean>;
  /** The file names of all stored photos. */
  listPhotos(): Promise<string[]>;
  /** Appends a stored photo to `form` as an `image/jpeg` part. */
  appendPhotoPart(form: FormData, fieldName: string, fileName: string): Promise<void>;
  /** Does nothing when the file is absent. */
  deletePhoto(fileName: string): Promise<void>;
  /** Does nothing when the file is absent. */
  deleteTemporaryFile(uri: string): Promise<void>;
}
