import type { TaxonSummary } from '@spoorbook/contract';
import { twJoin } from 'tailwind-merge';

import { Text, type TextProps } from './ui/Text';

/** Shows the scientific name: italic for a genus or species, upright for higher ranks. */
export function LatinName({ taxon, className, ...props }: TextProps & { taxon: TaxonSummary }) {
  const isItalic = taxon.rank === 'species' || taxon.rank === 'genus';
  return (
    <Text className={twJoin(isItalic && 'italic', className)} {...props}>
      {taxon.scientificName}
    </Text>
  );
}
