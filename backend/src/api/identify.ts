import { identifyFieldsSchema } from '@spoorbook/contract';
import { Router } from 'express';

import type { AppDependencies } from './dependencies';
import { createDisconnectSignal } from './disconnectSignal';
import { parseInput } from './parseRequest';
import { createPhotoReceiver } from './photoUpload';

export function createIdentifyRouter({ identification }: AppDependencies): Router {
  const receivePhotos = createPhotoReceiver();

  return Router().post('/identify', async (request, response) => {
    identification.assertAvailable();
    const signal = createDisconnectSignal(response);
    const photos = await receivePhotos(request, response);
    const { lat, lon } = parseInput(identifyFieldsSchema, request.body);
    const position = lat === undefined || lon === undefined ? undefined : { lat, lon };
    response.json(await identification.identifyPhotos({ photos, position, signal }));
  });
}
