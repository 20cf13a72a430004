import {
  followCursorQuerySchema,
  followPathSchema,
  followRequestSchema,
  INSTALL_ID_HEADER,
} from '@spoorbook/contract';
import { type Request, Router } from 'express';
import { z } from 'zod';

import type { AppDependencies } from './dependencies';
import { parseInput, requireTaxonKey } from './parseRequest';
import { deleteAllFollows, deleteFollow } from '../db/follows';
import { getFollowRecords, getFollowUpdates, hashInstallId, saveFollow } from '../services/follows';

const installHeadersSchema = z.object({ [INSTALL_ID_HEADER]: z.uuid('must be a UUID') });

function parseInstallHash(request: Request): Buffer {
  const headers = parseInput(installHeadersSchema, {
    [INSTALL_ID_HEADER]: request.get(INSTALL_ID_HEADER),
  });
  return hashInstallId(headers[INSTALL_ID_HEADER]);
}

function parseSince(request: Request): Date {
  return new Date(parseInput(followCursorQuerySchema, request.query).since ?? 0);
}

export function createFollowsRouter({ pool }: AppDependencies): Router {
  // Strict routing keeps DELETE /follows/, with an empty id, from deleting every follow.
  const router = Router({ strict: true });

  // A shared cache must not serve one install's response to another.
  router.use('/follows', (_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  router.put('/follows/:id', async (request, response) => {
    const installHash = parseInstallHash(request);
    const { id } = parseInput(followPathSchema, request.params);
    const { taxonId, centreLat, centreLon, radiusKm } = parseInput(
      followRequestSchema,
      request.body,
    );
    await saveFollow(pool, installHash, {
      id,
      taxonKey: await requireTaxonKey(pool, taxonId),
      circle: { centre: { lat: centreLat, lon: centreLon }, radiusKm },
    });
    response.sendStatus(204);
  });

  router.delete('/follows/:id', async (request, response) => {
    const { id } = parseInput(followPathSchema, request.params);
    await deleteFollow(pool, parseInstallHash(request), id);
    response.sendStatus(204);
  });

  router.delete('/follows', async (request, response) => {
    await deleteAllFollows(pool, parseInstallHash(request));
    response.sendStatus(204);
  });

  router.get('/follows/updates', async (request, response) => {
    response.json(await getFollowUpdates(pool, parseInstallHash(request), parseSince(request)));
  });

  router.get('/follows/:id/records', async (request, response) => {
    const { id } = parseInput(followPathSchema, request.params);
    response.json(await getFollowRecords(pool, parseInstallHash(request), id, parseSince(request)));
  });

  return router;
}
