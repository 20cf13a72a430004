import { createHash } from 'node:crypto';
import type { Readable } from 'node:stream';

import { pMapIterable } from 'p-map';
import sharp from 'sharp';

import type { CatalogueTaxon } from '../../db/catalogue';
import {
  insertReferencePhoto,
  listReferencePhotos,
  updateReferencePhoto,
} from '../../db/referencePhotos';
import type { ImportContext } from '../importer';
import { readStreamStart } from '../input/inputFile';
import { requireDecodedText } from '../input/text';
import { checkLicence } from '../licences';
import { UNKNOWN_SPECIES } from '../rowCounts';

const MAX_PHOTOS_PER_SPECIES = 8;
const MAX_ORIGINAL_MEGABYTES = 50;
const MAX_ORIGINAL_BYTES = MAX_ORIGINAL_MEGABYTES * 1024 * 1024;
const STORED_LONG_SIDE_PX = 1024;
const CONCURRENCY = 4;
const SPECIES_FULL = `species already has ${MAX_PHOTOS_PER_SPECIES} photos`;

/** One row of a table of photos. */
export interface PhotoListing {
  /** The file name or URL. */
  location: string;
  /** A remote photo is identified by its URL, so that it is downloaded only once. */
  isRemote: boolean;
  species: CatalogueTaxon | undefined;
  author: string;
  licenceText: string;
  /** The page on which the photo was published, or ''. */
  sourceUrl: string;
  open: () => Promise<Readable>;
}

class SkippedPhotoError extends Error {}

function hashContent(content: string | Buffer): string {
  return createHash('sha256').update(content).digest('hex');
}

function describePhoto(listing: PhotoListing, { options }: ImportContext) {
  const decision = checkLicence(listing.licenceText, options);
  if (!decision.isAllowed) {
    throw new SkippedPhotoError(decision.skipReason);
  }
  if (decision.licence.requiresAttribution && listing.author === '') {
    throw new SkippedPhotoError('licence requires an author');
  }
  if (listing.species === undefined) {
    throw new SkippedPhotoError(UNKNOWN_SPECIES);
  }
  const credit = [listing.author || 'Unknown author', listing.sourceUrl].filter(Boolean).join(', ');
  return {
    taxonKey: listing.species.key,
    credit: requireDecodedText(credit),
    licence: decision.licence.name,
  };
}

async function readOriginal(listing: PhotoListing): Promise<Buffer> {
  let original: Buffer;
  try {
    original = await readStreamStart(await listing.open(), MAX_ORIGINAL_BYTES + 1);
  } catch {
    throw new SkippedPhotoError(
      listing.isRemote ? 'download failed' : 'file missing or unreadable',
    );
  }
  if (original.length > MAX_ORIGINAL_BYTES) {
    throw new SkippedPhotoError(`larger than ${MAX_ORIGINAL_MEGABYTES} MB`);
  }
  return original;
}

/** Returns an upright sRGB JPEG. sharp writes no metadata unless asked to. */
async function convertImage(original: Buffer): Promise<Buffer> {
  try {
    return await sharp(original)
      .autoOrient()
      .resize(STORED_LONG_SIDE_PX, STORED_LONG_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch {
    throw new SkippedPhotoError('damaged image or unsupported image format');
  }
}

/** Stores the photos of `listings`. A photo that is already stored gets the listed credit. */
export async function storePhotos(
  listings: AsyncIterable<PhotoListing>,
  context: ImportContext,
): Promise<void> {
  const { client, counts } = context;
  const storedPhotos = await listReferencePhotos(client);
  const factIdByHash = new Map(storedPhotos.map((photo) => [photo.sourceHash, photo.factId]));
  const listedHashes = new Set<string>();
  const countByTaxonKey = new Map<number, number>();
  const getCount = (taxonKey: number) => countByTaxonKey.get(taxonKey) ?? 0;
  const countPhoto = (taxonKey: number) => countByTaxonKey.set(taxonKey, getCount(taxonKey) + 1);
  storedPhotos.forEach(({ taxonKey }) => countPhoto(taxonKey));

  /** Runs concurrently, and returns the function that writes the photo or says why it did not. */
  const preparePhoto = async (listing: PhotoListing) => {
    const description = describePhoto(listing, context);
    const original = listing.isRemote ? undefined : await readOriginal(listing);
    const photo = { ...description, sourceHash: hashContent(original ?? listing.location) };
    const factId = factIdByHash.get(photo.sourceHash);
    if (factId !== undefined) {
      return { photo, factId };
    }
    if (getCount(photo.taxonKey) >= MAX_PHOTOS_PER_SPECIES) {
      throw new SkippedPhotoError(SPECIES_FULL);
    }
    return { photo, image: await convertImage(original ?? (await readOriginal(listing))) };
  };

  /** Runs in listing order, and returns the reason if it skips the photo. */
  const writePhoto = async (prepared: Awaited<ReturnType<typeof preparePhoto>>) => {
    const { photo } = prepared;
    if (listedHashes.has(photo.sourceHash)) {
      return 'same photo as an earlier row';
    }
    if (prepared.image === undefined) {
      await updateReferencePhoto(client, prepared.factId, photo);
    } else if (getCount(photo.taxonKey) < MAX_PHOTOS_PER_SPECIES) {
      await insertReferencePhoto(client, photo, prepared.image);
      countPhoto(photo.taxonKey);
    } else {
      return SPECIES_FULL;
    }
    listedHashes.add(photo.sourceHash);
    return undefined;
  };

  const prepareListing = async (listing: PhotoListing) => {
    try {
      return { location: listing.location, prepared: await preparePhoto(listing) };
    } catch (error) {
      if (error instanceof SkippedPhotoError) {
        return { location: listing.location, skipReason: error.message };
      }
      throw error;
    }
  };

  for await (const result of pMapIterable(listings, prepareListing, { concurrency: CONCURRENCY })) {
    const skipReason = result.prepared ? await writePhoto(result.prepared) : result.skipReason;
    counts.addRow(skipReason, result.location);
  }
}
