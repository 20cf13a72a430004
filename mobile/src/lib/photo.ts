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

/** A multipart file part: a file reference on phones, a Blob in the browser. */
export type UploadPart = { uri: string; name: string; type: string } | Blob;
