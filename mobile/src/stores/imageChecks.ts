import { MAX_PHOTOS_PER_JOB, MIN_PHOTO_SHORT_SIDE_PX } from '@spoorbook/contract';
import { t } from 'i18next';

import { type ImageMetadata, readImageMetadata } from '~/lib/imageMetadata';
import type { DecodedImage, ImageFile, PhotoRejection, RejectionCause } from '~/lib/photo';
import { getShortSide } from '~/lib/photoEncoding';
import { isDiskFullError } from '~/lib/storageErrors';
import { decodeImage } from '~/platform/imageCodec';
import { openImageFile } from '~/platform/imageFiles';

const MAX_FILE_MEGABYTES = 100;

/** Every platform decodes these formats, so a failure means that the file is damaged. */
const UNIVERSAL_FORMATS = ['JPEG', 'PNG', 'GIF', 'WebP'];

async function inspectFile(file: ImageFile): Promise<ImageMetadata | RejectionCause> {
  try {
    const content = await openImageFile(file);
    if (content.size > MAX_FILE_MEGABYTES * 1e6) {
      return { reason: 'tooLarge' };
    }
    return readImageMetadata(await content.arrayBuffer()) ?? { reason: 'notImage' };
  } catch {
    return { reason: 'unreadable' };
  }
}

/** Decodes `file`, or returns why it cannot be used as a photo. */
export async function openCheckedImage(
  file: ImageFile,
): Promise<{ image: DecodedImage; metadata: ImageMetadata } | RejectionCause> {
  const metadata = await inspectFile(file);
  if ('reason' in metadata) {
    return metadata;
  }
  const { format } = metadata;
  const image = await decodeImage(file, format).catch((error: unknown) => {
    if (isDiskFullError(error)) {
      throw error;
    }
    return undefined;
  });
  if (image === undefined) {
    return UNIVERSAL_FORMATS.includes(format)
      ? { reason: 'unreadable' }
      : { reason: 'unsupportedFormat', format };
  }
  if (getShortSide(image) < MIN_PHOTO_SHORT_SIDE_PX) {
    image.release();
    return { reason: 'tooSmall' };
  }
  return { image, metadata };
}

/** Returns a sentence for each rejected file, and one for all the files over the limit. */
export function describeRejections(rejections: PhotoRejection[]): string[] {
  const overLimitCount = rejections.filter(({ reason }) => reason === 'overLimit').length;
  const messages: string[] = rejections.flatMap(({ reason, fileName, ...details }) =>
    reason === 'overLimit'
      ? []
      : t(`identify.rejections.${reason}`, {
          name: fileName ?? t('identify.rejections.unnamedFile'),
          format: 'format' in details ? details.format : '',
          minPixels: MIN_PHOTO_SHORT_SIDE_PX,
          maxMegabytes: MAX_FILE_MEGABYTES,
        }),
  );
  if (overLimitCount > 0) {
    messages.push(
      t('identify.rejections.overLimit', { count: overLimitCount, max: MAX_PHOTOS_PER_JOB }),
    );
  }
  return messages;
}
