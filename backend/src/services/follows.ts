import { createHash } from 'node:crypto';

import {
  FOLLOW_LIMIT_CODE,
  type FollowRecordsResponse,
  type FollowUpdatesResponse,
  MAX_FOLLOWS_PER_INSTALL,
} from '@spoorbook/contract';
import type pg from 'pg';

import { listDatasetCredits } from '../db/datasets';
import { countNewRecords, getNewRecords } from '../db/followRecords';
import {
  countOtherFollows,
  type Follow,
  listFollows,
  lockInstall,
  upsertFollow,
} from '../db/follows';
import { getCellCentre } from '../db/gridCells';
import { coarsenToPoints } from '../db/mapCoarsening';
import { runTransaction } from '../db/pool';
import { getImportRange } from '../db/recordImports';
import { getTaxaByKey } from '../db/taxa';
import { HttpError } from '../httpError';

/** An install ID is a random UUID, so an unsalted hash cannot be reversed by guessing. */
export function hashInstallId(installId: string): Buffer {
  return createHash('sha256').update(installId.toLowerCase()).digest();
}

/** Creates or replaces `follow`. Throws a 409 if the install would exceed its limit. */
export async function saveFollow(
  pool: pg.Pool,
  installHash: Buffer,
  follow: Follow,
): Promise<void> {
  const isSaved = await runTransaction(pool, async (client) => {
    await lockInstall(client, installHash);
    if ((await countOtherFollows(client, installHash, follow.id)) >= MAX_FOLLOWS_PER_INSTALL) {
      return false;
    }
    await upsertFollow(client, installHash, follow);
    return true;
  });
  if (!isSaved) {
    throw new HttpError(
      409,
      FOLLOW_LIMIT_CODE,
      `An install can have at most ${MAX_FOLLOWS_PER_INSTALL} follows`,
    );
  }
}

export async function getFollowUpdates(
  pool: pg.Pool,
  installHash: Buffer,
  since: Date,
): Promise<FollowUpdatesResponse> {
  // The range is read first: a follow created after this query has no new records inside it, so
  // the cursor never passes records of a follow that the response omits.
  const imports = await getImportRange(pool, since);
  const follows = await listFollows(pool, installHash);
  return {
    updates: await countNewRecords(pool, follows, imports),
    cursor: imports.lastIndexedAt.toISOString(),
  };
}

/** Throws the same 404 for an unknown `followId` and for another install's. */
export async function getFollowRecords(
  pool: pg.Pool,
  installHash: Buffer,
  followId: string,
  since: Date,
): Promise<FollowRecordsResponse> {
  const follow = (await listFollows(pool, installHash)).find(
    ({ id }) => id === followId.toLowerCase(),
  );
  if (follow === undefined) {
    throw new HttpError(
      404,
      'follow_not_found',
      `This install has no follow with the id ${followId}`,
    );
  }
  const imports = await getImportRange(pool, since);
  const { groups, cellCounts, total, datasetKeys } = await getNewRecords(pool, follow, imports);
  const taxaByKey = await getTaxaByKey(
    pool,
    groups.map(({ taxonKey }) => taxonKey),
  );
  return {
    records: groups.flatMap(({ taxonKey, cellId, ...group }) => {
      // A taxonomy import can delete a taxon between the two queries.
      const taxon = taxaByKey.get(taxonKey);
      return taxon === undefined ? [] : [{ taxonId: taxon.id, ...getCellCentre(cellId), ...group }];
    }),
    points: coarsenToPoints(cellCounts).points,
    total,
    taxa: Object.fromEntries([...taxaByKey.values()].map((taxon) => [taxon.id, taxon])),
    credits: await listDatasetCredits(pool, datasetKeys),
    cursor: imports.lastIndexedAt.toISOString(),
  };
}
