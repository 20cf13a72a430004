import { referencePhotoPathSchema, referencePhotoQuerySchema } from '@spoorbook/contract';
import { Router } from 'express';
import sharp from 'sharp';

import type { AppDependencies } from './dependencies';
import { parseInput } from './parseRequest';
import { findReferenceImage, REFERENCE_PHOTOS_PATH } from '../db/referencePhotos';
import { HttpError } from '../httpError';

function resizeImage(image: Buffer, width: number): Promise<Buffer> {
  return sharp(image).resize({ width, withoutEnlargement: true }).jpeg().toBuffer();
}

export function createReferencePhotosRouter({ pool }: AppDependencies): Router {
  return Router().get(`${REFERENCE_PHOTOS_PATH}/:id.jpg`, async (request, response) => {
    const { id } = parseInput(referencePhotoPathSchema, request.params);
    const { width } = parseInput(referencePhotoQuerySchema, request.query);
    const image = await findReferenceImage(pool, id);
    if (image === undefined) {
      throw new HttpError(404, 'photo_not_found', `No reference photo has the id ${id}`);
    }
    const body = width === undefined ? image : await resizeImage(image, width);
    response.type('jpeg').set('Cache-Control', 'public, max-age=31536000, immutable').send(body);
  });
}
