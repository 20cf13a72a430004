import type { Taxon } from '@spoorbook/contract';
import { View } from 'react-native';

import { LatinName } from '~/components/LatinName';
import { TaxonName } from '~/components/TaxonName';
import { RankChip } from '~/components/ui/RankChip';

export function TaxonHeading({ taxon }: { taxon: Taxon }) {
  const hasCommonName = taxon.commonName !== null;
  return (
    <View className="gap-1 bg-surface px-4 py-3">
      <TaxonName variant="tabTitle" taxon={taxon} />
      <View className="flex-row flex-wrap items-center gap-2">
        {hasCommonName && <LatinName taxon={taxon} className="shrink text-base" />}
        <RankChip rank={taxon.rank} />
      </View>
    </View>
  );
}
