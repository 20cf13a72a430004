import { MAX_PHOTOS_PER_JOB } from '@spoorbook/contract';
import type { Request, Response } from 'express';
import multer, { memoryStorage, MulterError } from 'multer';

import { HttpError } from '../httpError';
import { createOverloadError } from '../services/identification/identificationService';

const PHOTOS_FIELD = 'photos';
const BYTES_PER_MIB = 2 ** 20;
const MAX_PHOTO_MIB = 4;
const MAX_REQUEST_MIB = MAX_PHOTOS_PER_JOB * MAX_PHOTO_MIB + 1;

/** Over all active requests. Bytes count as they arrive, so a slow upload reserves nothing. */
const MAX_BUFFERED_BYTES = 256 * BYTES_PER_MIB;

function createPhotoCountError(): HttpError {
  return new HttpError(
    400,
    'invalid_photo_count',
    `Expected 1 to ${MAX_PHOTOS_PER_JOB} JPEG files in the multipart/form-data field "${PHOTOS_FIELD}"`,
  );
}

/** The memory storage cannot fail, so every error of multer is caused by the request. */
function toUploadError(error: unknown): HttpError {
  const code = error instanceof MulterError ? error.code : undefined;
  if (code === 'LIMIT_FILE_SIZE') {
    return new HttpError(413, 'photo_too_large', `A photo must be at most ${MAX_PHOTO_MIB} MiB`);
  }
  if (code === 'LIMIT_UNEXPECTED_FILE') {
    return createPhotoCountError();
  }
  const cause = error instanceof Error ? error.message : String(error);
  const fieldPrefix =
    error instanceof MulterError && error.field !== undefined ? `${error.field}: ` : '';
  return new HttpError(400, 'invalid_multipart', `Invalid multipart body: ${fieldPrefix}${cause}`);
}

/** Returns a function that reads a request's photos into memory, and its fields into `body`. */
export function createPhotoReceiver(maxBufferedBytes = MAX_BUFFERED_BYTES) {
  const parseMultipart = multer({
    storage: memoryStorage(),
    limits: {
      fileSize: MAX_PHOTO_MIB * BYTES_PER_MIB,
      fieldSize: 100,
      fieldNameSize: 100,
      parts: 20,
    },
  }).array(PHOTOS_FIELD, MAX_PHOTOS_PER_JOB);
  let bufferedBytes = 0;

  return (request: Request, response: Response) =>
    new Promise<Buffer[]>((resolve, reject) => {
      let requestBytes = 0;
      function countChunk(chunk: Buffer): void {
        requestBytes += chunk.length;
        bufferedBytes += chunk.length;
        if (requestBytes > MAX_REQUEST_MIB * BYTES_PER_MIB) {
          stopReading(
            new HttpError(
              413,
              'request_too_large',
              `A request must be at most ${MAX_REQUEST_MIB} MiB`,
            ),
          );
        } else if (bufferedBytes > maxBufferedBytes) {
          stopReading(createOverloadError());
        }
      }
      function stopReading(error: HttpError): void {
        request.off('data', countChunk).unpipe().resume();
        // The parts that multer has buffered are freed only when the connection ends.
        response.set('Connection', 'close');
        reject(error);
      }

      request.on('data', countChunk);
      response.once('close', () => {
        request.off('data', countChunk);
        bufferedBytes -= requestBytes;
      });
      void parseMultipart(request, response, (error: unknown) => {
        request.off('data', countChunk);
        if (error !== undefined) {
          reject(toUploadError(error));
        } else if (Array.isArray(request.files) && request.files.length > 0) {
          resolve(request.files.map(({ buffer }) => buffer));
        } else {
          reject(createPhotoCountError());
        }
      });
    });
}
