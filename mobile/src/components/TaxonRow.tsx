import type { Taxon } from '@spoorbook/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LatinName } from './LatinName';
import { TaxonName } from './TaxonName';
import { StatusTag } from './ui/StatusTag';
import { Text } from './ui/Text';

interface TaxonRowProps {
  taxon: Taxon;
  /** Usually a Thumbnail. */
  leading?: ReactNode;
  /** A third line, such as the date and place. */
  caption?: string;
  /** Replaces the conservation status at the right edge. */
  trailing?: ReactNode;
}

/** The content of a list row. Wrap it in a Pressable or a DeletableRow to make it interactive. */
export function TaxonRow({ taxon, leading, caption, trailing }: TaxonRowProps) {
  const family = taxon.ancestry.find((ancestor) => ancestor.rank === 'family');
  const hasCommonName = taxon.commonName !== null;
  const status = taxon.conservationCategory && (
    <StatusTag isStacked category={taxon.conservationCategory} />
  );
  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      {leading}
      <View className="flex-1">
        <TaxonName variant="rowTitle" taxon={taxon} />
        <Text variant="caption">
          {hasCommonName && <LatinName variant="caption" taxon={taxon} />}
          {hasCommonName && family && ' · '}
          {family?.scientificName}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" className="mt-0.5">
            {caption}
          </Text>
        )}
      </View>
      {trailing ?? status}
    </View>
  );
}
