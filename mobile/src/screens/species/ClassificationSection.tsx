import type { Taxon, TaxonSummary } from '@spoorbook/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LatinName } from '~/components/LatinName';
import { Icon } from '~/components/ui/Icon';
import { PressableRow } from '~/components/ui/PressableRow';
import { RankChip } from '~/components/ui/RankChip';
import { Text } from '~/components/ui/Text';
import { useRootNavigation } from '~/navigation/routes';

import { PageSection } from './PageSection';

function LineageRow({ taxon, hasChevron }: { taxon: TaxonSummary; hasChevron: boolean }) {
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-4 py-2">
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className="min-w-20">
          <RankChip rank={taxon.rank} />
        </View>
        <View className="shrink grow basis-32">
          <LatinName variant="rowTitle" taxon={taxon} />
          {taxon.commonName !== null && <Text variant="caption">{taxon.commonName}</Text>}
        </View>
      </View>
      {hasChevron && <Icon name="chevron-forward" size={18} color="caption" />}
    </View>
  );
}

export function ClassificationSection({ taxon }: { taxon: Taxon }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <PageSection title={t('species.classification')}>
      {taxon.ancestry.map((ancestor) => (
        <PressableRow
          key={ancestor.id}
          onPress={() => navigation.push('Species', { taxonId: ancestor.id })}
        >
          <LineageRow taxon={ancestor} hasChevron />
        </PressableRow>
      ))}
      <LineageRow taxon={taxon} hasChevron={false} />
    </PageSection>
  );
}
