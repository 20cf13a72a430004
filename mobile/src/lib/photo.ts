import type { Position } from '@spoorbook/contract';

export interface Photo {
  id: string;
  /** Wall-clock time where the photo was taken. See lib/wallClock. */
  takenAt: string;
  width: number;
  height: number;
  /** On the 0.1° grid. */
  position: Position | null;
}

/** Each Photo has one JPEG file for each variant. */
export const PHOTO_VARIANTS = ['full', 'thumbnail'] as const;
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

/** Returns a name relative to the photo directory, whose absolute path can change on an update. */
export function getPhotoFileName(photoId: string, variant: PhotoVariant): string {
  return variant === 'full' ? `${photoId}.jpg` : `${photoId}.thumbnail.jpg`;
}

export function findFirstPosition(photos: Photo[]): Position | null {
  return photos.find(({ position }) => position !== null)?.position ?? null;
}

/** A multipart file part: a file reference on phones, a Blob in the browser. */
export type UploadPart = { uri: string; name: string; type: string } | Blob;

/** A file from the camera, the library or another app: a URI on phones, a File in the browser. */
export type ImageFile = { uri: string; name?: string } | File;

export interface Size {
  width: number;
  height: number;
}

/** A rectangle in the pixels of an upright image. */
export interface Region extends Size {
  x: number;
  y: number;
}

/** A Photo in the tray or in a Job. The crop applies to the upload, not to the stored files. */
export interface CroppedPhoto extends Photo {
  crop: Region | null;
}

export interface JpegOptions {
  region: Region;
  /** The size to which `region` is scaled. */
  size: Size;
  /** From 0 to 1. */
  quality: number;
}

/** The upright pixels of an image file. The caller must call `release`. */
export interface DecodedImage extends Size {
  /** Transparent pixels become white. */
  encodeJpeg(options: JpegOptions): Promise<Uint8Array<ArrayBuffer>>;
  release(): void;
}

export type RejectionCause =
  | { reason: 'notImage' | 'unreadable' | 'tooSmall' | 'tooLarge' | 'overLimit' }
  | { reason: 'unsupportedFormat'; format: string };

export type PhotoRejection = RejectionCause & { fileName: string | undefined };
