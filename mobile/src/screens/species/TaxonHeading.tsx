import type { Taxon } from '@spoorbook/contract';
import { View } from 'react-native';

import { LatinName } from '~/components/LatinName';
import { RankChip } from '~/components/ui/RankChip';
import { Text } from '~/components/ui/Text';

export function TaxonHeading({ taxon }: { taxon: Taxon }) {
  const hasCommonName = taxon.commonName !== null;
  return (
    <View className="gap-1 bg-surface px-4 py-3">
      {hasCommonName ? (
        <Text variant="tabTitle">{taxon.commonName}</Text>
      ) : (
        <LatinName variant="tabTitle" taxon={taxon} />
      )}
      <View className="flex-row flex-wrap items-center gap-2">
        {hasCommonName && <LatinName taxon={taxon} className="shrink text-base" />}
        <RankChip rank={taxon.rank} />
      </View>
    </View>
  );
}
