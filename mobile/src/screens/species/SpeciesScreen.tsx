import { useCallback, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AsyncContent } from '~/components/AsyncContent';
import { Button } from '~/components/ui/Button';
import { ScrollScreen } from '~/components/ui/ScrollScreen';
import { useAsyncData } from '~/hooks/useAsyncData';
import { getDisplayName } from '~/lib/taxon';
import { type ScreenProps, useRootNavigation } from '~/navigation/routes';
import { findCachedTaxonDetails, loadTaxonDetails, type TaxonDetails } from '~/stores/taxonDetails';

import { CachedCopyBanner } from './CachedCopyBanner';
import { ClassificationSection } from './ClassificationSection';
import { FactSections } from './FactSections';
import { RecordsSection } from './RecordsSection';
import { ReferencePhotos } from './ReferencePhotos';
import { SightingsSection } from './SightingsSection';
import { TaxonHeading } from './TaxonHeading';

interface TaxonPageProps {
  details: TaxonDetails;
  isRefreshing: boolean;
  onRefresh: () => void;
}

function TaxonPage({
  details: { taxon, facts, fetchedAt, isCached },
  isRefreshing,
  onRefresh,
}: TaxonPageProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  useLayoutEffect(
    () => navigation.setOptions({ title: getDisplayName(taxon) }),
    [navigation, taxon],
  );

  const actions = (
    <View className="flex-row gap-2">
      <Button
        label={t('common.screens.Ask')}
        onPress={() => navigation.navigate('Ask', { taxonId: taxon.id })}
        className="flex-[2] px-2"
      />
      <Button
        variant="secondary"

        label={t('common.screens.FollowCreate')}
        onPress={() => navigation.navigate('FollowCreate', { taxonId: taxon.id })}
        className="flex-[3] px-2"
      />
    </View>
  );

  return (
    <ScrollScreen footer={actions}>
      {isCached && !isRefreshing && (
        <CachedCopyBanner subject="page" fetchedAt={fetchedAt} onRetry={onRefresh} />
      )}
      <TaxonHeading taxon={taxon} />
      <ReferencePhotos taxon={taxon} facts={facts} />
      <FactSections taxon={taxon} facts={facts} />
      <RecordsSection taxonId={taxon.id} />
      <SightingsSection taxonId={taxon.id} />
      <ClassificationSection taxon={taxon} />
    </ScrollScreen>
  );
}

function TaxonLoader({ taxonId }: { taxonId: string }) {
  const latest = useAsyncData(
    useCallback((signal: AbortSignal) => loadTaxonDetails(taxonId, signal), [taxonId]),
  );
  // With a weak signal the request can run until its timeout, so the cached copy shows meanwhile.
  const cached = useAsyncData(useCallback(() => findCachedTaxonDetails(taxonId), [taxonId]));
  const isRefreshing = latest.status === 'loading';
  return (
    <AsyncContent state={isRefreshing && cached.data ? cached : latest}>
      {(details) =>
        details && (
          <TaxonPage details={details} isRefreshing={isRefreshing} onRefresh={latest.retry} />
        )
      }
    </AsyncContent>
  );
}

export function SpeciesScreen({ route }: ScreenProps<'Species'>) {
  // A link can change the parameters of a screen that is already open.
  return <TaxonLoader key={route.params.taxonId} taxonId={route.params.taxonId} />;
}
