import { findCachedTaxonDetails, loadTaxonDetails } from '~/stores/taxonDetails';
import { abortWorkInFlight } from '~/stores/wipeSignal';

import { RED_FOX } from '../../../dev/stand-ins/taxa';
import { setScenario } from '../support/standIns';

const { signal } = new AbortController();

it('does not cache a response that arrives after a wipe', async () => {
  const detailsPromise = loadTaxonDetails(RED_FOX.id, signal);
  abortWorkInFlight();
  await detailsPromise;

  expect(await findCachedTaxonDetails(RED_FOX.id)).toBeUndefined();
});

it('finds the cached copy by a former id', async () => {
  const taxon = { ...RED_FOX, formerIds: ['sb-vulpes-vulpes'] };
  setScenario({ getTaxon: { response: { taxon, facts: [] } } });
  await loadTaxonDetails(RED_FOX.id, signal);

  expect(await findCachedTaxonDetails('sb-vulpes-vulpes')).toMatchObject({ taxon });
});
