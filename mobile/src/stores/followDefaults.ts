import type { Taxon } from '@spoorbook/contract';

import { readDatabase } from '~/db/database';
import { findTaxon } from '~/db/taxa';
import type { Area } from '~/lib/area';

import { loadStartingArea } from './lastArea';
import { loadTaxonDetails } from './taxonDetails';

/** Works offline if the taxon is cached. */
export async function loadFollowDefaults(
  taxonId: string,
  signal: AbortSignal,
): Promise<{ taxon: Taxon; area: Area | undefined }> {
  const cachedTaxon = await readDatabase((db) => findTaxon(db, taxonId));
  return {
    taxon: cachedTaxon ?? (await loadTaxonDetails(taxonId, signal)).taxon,
    area: await loadStartingArea(),
  };
}
