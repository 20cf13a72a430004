import { type Position, roundToGrid } from '@spoorbook/contract';
import { type ExpandedTags, load as loadTags } from 'exifreader';
import { z } from 'zod';

export interface ImageMetadata {
  /** Judged by the content, such as "JPEG" or "HEIC". */
  format: string;
  /** Wall-clock time. */
  takenAt: string | null;
  /** On the 0.1° grid. */
  position: Position | null;
}

const BMP_SIGNATURE = 0x424d;
const EXIF_DATE_TIME_PATTERN = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d).*$/s;
const wallClockTimeSchema = z.iso.datetime({ local: true });

/** Rewrites the text: a Date cannot hold a time that the device's time zone skips. */
function readTakenAt({ exif }: ExpandedTags): string | null {
  const tag = exif?.DateTimeOriginal ?? exif?.DateTimeDigitized;
  const isoText = String(tag?.description).replace(EXIF_DATE_TIME_PATTERN, '$1-$2-$3T$4');
  return wallClockTimeSchema.safeParse(isoText).data ?? null;
}

function readPosition({ gps }: ExpandedTags): Position | null {
  const { Latitude: lat = NaN, Longitude: lon = NaN } = gps ?? {};
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  // Cameras without a GPS fix write 0, 0, and so does Android when it redacts a position.
  return isInRange && (lat !== 0 || lon !== 0) ? roundToGrid({ lat, lon }) : null;
}

/** Returns undefined if `content` is not in a known photo format. */
export function readImageMetadata(content: ArrayBuffer): ImageMetadata | undefined {
  let tags: ExpandedTags;
  try {
    tags = loadTags(content, {
      expanded: true,
      includeTags: { file: true, exif: true, gps: true },
    });
  } catch {
    // ExifReader does not know BMP, which has no metadata.
    const isBmp = content.byteLength > 2 && new DataView(content).getUint16(0) === BMP_SIGNATURE;
    return isBmp ? { format: 'BMP', takenAt: null, position: null } : undefined;
  }
  const format = tags.file?.FileType?.description;
  return format && { format, takenAt: readTakenAt(tags), position: readPosition(tags) };
}
