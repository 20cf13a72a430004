import {
  type HealthResponse,
  healthResponseSchema,
  type IdentifyResponse,
  identifyResponseSchema,
  type Position,
} from '@spoorbook/contract';

import type { UploadPart } from '~/lib/photo';

import type { SendRequest } from './httpClient';

interface IdentifyRequest {
  photos: UploadPart[];
  /** On the 0.1° grid. */
  position: Position | null;
}

export interface IdentifyApi {
  identifyPhotos(request: IdentifyRequest, signal: AbortSignal): Promise<IdentifyResponse>;
  getHealth(signal: AbortSignal): Promise<HealthResponse>;
}

function toFormData({ photos, position }: IdentifyRequest): FormData {
  const formData = new FormData();
  if (position !== null) {
    formData.append('lat', position.lat.toFixed(1));
    formData.append('lon', position.lon.toFixed(1));
  }
  for (const photo of photos) {
    // React Native's FormData accepts a file reference, which the DOM typings do not declare.
    formData.append('photos', photo as Blob);
  }
  return formData;
}

export function createIdentifyApi(sendRequest: SendRequest): IdentifyApi {
  return {
    identifyPhotos: (request, signal) =>
      sendRequest(
        {
          method: 'POST',
          url: '/identify',
          data: toFormData(request),
          headers: { 'Content-Type': 'multipart/form-data' },
          signal,
        },
        identifyResponseSchema,
      ),
    getHealth: (signal) => sendRequest({ url: '/health', signal }, healthResponseSchema),
  };
}
