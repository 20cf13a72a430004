import type { TaxonSummary } from '@spoorbook/contract';

import { LatinName } from './LatinName';
import { Text, type TextProps } from './ui/Text';

/** Shows the common name, or the scientific name of a taxon that has none. */
export function TaxonName({ taxon, ...props }: TextProps & { taxon: TaxonSummary }) {
  return taxon.commonName === null ? (
    <LatinName taxon={taxon} {...props} />
  ) : (
    <Text {...props}>{taxon.commonName}</Text>
  );
}
