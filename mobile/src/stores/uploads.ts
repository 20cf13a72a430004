import { stripJpegMetadata } from '~/lib/jpegSegments';
import { type CroppedPhoto, getPhotoFileName, type UploadPart } from '~/lib/photo';
import { getUploadEncoding } from '~/lib/photoEncoding';
import { decodeImage } from '~/platform/imageCodec';
import { createUploadPart, deleteTemporaryFile } from '~/platform/imageFiles';
import { acquirePhotoUri, releasePhotoUri } from '~/platform/photoFiles';

/** Resolves to undefined if the photo's file is missing. */
async function encodeUpload(photo: CroppedPhoto): Promise<UploadPart | undefined> {
  const uri = await acquirePhotoUri(getPhotoFileName(photo.id, 'full'));
  if (uri === undefined) {
    return undefined;
  }
  const image = await decodeImage({ uri }).finally(() => releasePhotoUri(uri));
  const jpeg = await image
    .encodeJpeg(getUploadEncoding(image, photo.crop))
    .finally(() => image.release());
  return createUploadPart(stripJpegMetadata(jpeg));
}

/** Calls `send` with a part for each of `photos` that still has a file, then deletes the parts. */
export async function withUploadParts<Result>(
  photos: CroppedPhoto[],
  send: (parts: UploadPart[]) => Promise<Result>,
): Promise<Result> {
  const parts: UploadPart[] = [];
  try {
    for (const photo of photos) {
      const part = await encodeUpload(photo);
      if (part) {
        parts.push(part);
      }
    }
    if (parts.length === 0) {
      throw new Error(`None of the ${photos.length} photos has a file`);
    }
    return await send(parts);
  } finally {
    parts.forEach(deleteTemporaryFile);
  }
}
