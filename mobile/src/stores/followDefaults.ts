import type { Taxon } from '@spoorbook/contract';

import { readDatabase } from '~/db/database';
import { findTaxon } from '~/db/taxa';
import { type Area, DEFAULT_RADIUS_KM } from '~/lib/area';

import { loadLastArea } from './lastArea';
import { readDevicePosition } from './location';
import { loadTaxonDetails } from './taxonDetails';

async function findAreaAroundDevice(): Promise<Area | undefined> {
  const centre = await readDevicePosition();
  return centre === null ? undefined : { centre, radiusKm: DEFAULT_RADIUS_KM };
}

/** The area is the last one picked, else the device's if location is on. A cached taxon works offline. */
export async function loadFollowDefaults(
  taxonId: string,
  signal: AbortSignal,
): Promise<{ taxon: Taxon; area: Area | undefined }> {
  const cachedTaxon = await readDatabase((db) => findTaxon(db, taxonId));
  return {
    taxon: cachedTaxon ?? (await loadTaxonDetails(taxonId, signal)).taxon,
    area: (await loadLastArea()) ?? (await findAreaAroundDevice()),
  };
}
