import type { ComponentType, Ref } from 'react';
import type { PermissionAdapter } from './permission.types';

export interface CameraViewHandle {
  /** Resolves to the URI of a temporary file, which the caller deletes. Call after `onReady`. */
  takePhoto(): Promise<string>;
}

/** The view fills its parent. */
export interface CameraViewProps {
  ref?: Ref<CameraViewHandle>;
  onReady: () => void;
  onError: (error: Error) => void;
}

/** The permission also covers `PhotoPickerAdapter.takePhoto`. */
export interface CameraAdapter extends PermissionAdapter {
  CameraView: ComponentType<CameraViewProps>;
}

export interface ImageLabel {
  text: string;
  /** From 0 to 1. */
  confidence: number;
}

export interface ImageLabelerAdapter {
  /** `uri` must be an existing, upright file: pass the result of `PhotoFilesAdapter.encodeJpeg`. */
  labelImage(uri: string): Promise<ImageLabel[]>;
}
