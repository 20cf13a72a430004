import { type IdentifyResponse, identifyResponseSchema } from '@spoorbook/contract';
import sharp from 'sharp';
import request from 'supertest';
import { expect, vi } from 'vitest';

import { createTestApp, type TestApp } from '../../support/testApp';

export const POLL_OPTIONS = { timeout: 50_000, interval: 50 };

export function createImage(background = 'gray', width = 320, height = 240) {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function createJpeg(...parameters: Parameters<typeof createImage>): Promise<Buffer> {
  return createImage(...parameters)
    .jpeg()
    .toBuffer();
}

export function waitUntilLoaded({ identification }: Pick<TestApp, 'identification'>) {
  return vi.waitUntil(() => identification.getReadiness() !== 'loading', POLL_OPTIONS);
}

export async function createLoadedApp(
  modelDirectory: string,
  environment: Record<string, string> = {},
): Promise<TestApp> {
  const testApp = await createTestApp({
    MODEL_DIRECTORY: modelDirectory,
    IDENTIFY_THREAD_COUNT: '1',
    ...environment,
  });
  await waitUntilLoaded(testApp);
  return testApp;
}

export function postPhotos(
  { app }: Pick<TestApp, 'app'>,
  photos: Buffer[],
  fields: Record<string, string> = {},
) {
  const pendingRequest = request(app).post('/identify').field(fields);
  photos.forEach((photo) => pendingRequest.attach('photos', photo, 'photo.jpg'));
  return pendingRequest;
}

export async function identifyPhotos(
  ...parameters: Parameters<typeof postPhotos>
): Promise<IdentifyResponse> {
  const response = await postPhotos(...parameters);
  expect(response.status, response.text).toBe(200);
  return identifyResponseSchema.parse(response.body);
}

export function getTopName({ photos, taxa }: IdentifyResponse, photoIndex = 0): string {
  return taxa[photos[photoIndex].candidates[0].taxonId].scientificName;
}

/** Returns the first photo's confidence in the candidate that has `scientificName`. */
export function getConfidence({ photos, taxa }: IdentifyResponse, scientificName: string): number {
  return (
    photos[0].candidates.find(({ taxonId }) => taxa[taxonId].scientificName === scientificName)
      ?.confidence ?? 0
  );
}
