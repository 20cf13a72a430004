import type { Taxon } from '@spoorbook/contract';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '~/hooks/useAsyncAction';
import type { Job } from '~/lib/job';
import { useRootNavigation } from '~/navigation/routes';
import { cacheTaxon } from '~/stores/taxonSearch';
import { showToast } from '~/stores/toast';
import { returnJobToTray } from '~/stores/tray';

export function useJobActions(job: Job) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  const { run: openSpecies } = useAsyncAction(async (taxon: Taxon) => {
    await cacheTaxon(taxon);
    navigation.navigate('Species', { taxonId: taxon.id });
  });
  const { run: openEntryEditor } = useAsyncAction(async (taxon: Taxon) => {
    await cacheTaxon(taxon);
    const parameters = { jobId: job.id, taxonId: taxon.id };
    navigation.navigate(
      'EntryEdit',
      job.entryId === null ? parameters : { ...parameters, entryId: job.entryId },
    );
  });
  const { run: editPhotos } = useAsyncAction(async () => {
    if (await returnJobToTray(job)) {
      navigation.popTo('Tabs', { screen: 'Identify' });
    } else {
      showToast({ message: t('identify.tray.noRoom') });
    }
  });
  return { openSpecies, openEntryEditor, editPhotos };
}
