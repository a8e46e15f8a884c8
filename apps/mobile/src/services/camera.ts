import type { ComponentType, Ref } from 'react';
import type { PhotoBytes } from './photo-files';

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface ViewfinderHandle {
  /** Resolves with the URI of a temporary file. */
  takePhoto: () => Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  getPermission: () => Promise<CameraPermission>;
  requestPermission: () => Promise<CameraPermission>;
  /** Fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
  /** Resolves with the URI of a temporary file, or `null` when the user cancels. */
  pickLibraryPhoto: () => Promise<string | null>;
}

export const MAX_PHOTO_DIMENSION_PX = 1280;
export const PHOTO_JPEG_QUALITY = 0.8;

/** Resolves with a JPEG of at most MAX_PHOTO_DIMENSION_PX; rejects when `uri` is not an image. */
export type PhotoCompressor = (uri: string) => Promise<PhotoBytes>;
