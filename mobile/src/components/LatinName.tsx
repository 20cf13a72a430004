import type { TaxonSummary } from '@spoorbook/contract';
import { twJoin } from 'tailwind-merge';

import { hasItalicScientificName } from '~/lib/taxon';

import { Text, type TextProps } from './ui/Text';

/** Shows the scientific name: italic for a genus or species, upright for higher ranks. */
export function LatinName({ taxon, className, ...props }: TextProps & { taxon: TaxonSummary }) {
  const isItalic = hasItalicScientificName(taxon);
  return (
    <Text className={twJoin(isItalic && 'italic', className)} {...props}>
      {taxon.scientificName}
    </Text>
  );
}
