import type { Taxon } from '@spoorbook/contract';

import { TaxonRow } from '~/components/TaxonRow';
import { Icon } from '~/components/ui/Icon';
import { PressableRow } from '~/components/ui/PressableRow';
import { SectionHeader } from '~/components/ui/SectionHeader';
import type { ScoredTaxon } from '~/lib/verdict';

import { ConfidenceLabel } from './ConfidenceLabel';

interface CandidateListProps {
  title: string;
  candidates: ScoredTaxon[];
  /** Marks the rows as options to choose from. */
  isSelectable?: boolean;
  onPress: (taxon: Taxon) => void;
}

export function CandidateList({
  title,
  candidates,
  isSelectable = false,
  onPress,
}: CandidateListProps) {
  if (candidates.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      {candidates.map(({ taxon, confidence }) => (
        <PressableRow key={taxon.id} onPress={() => onPress(taxon)}>
          <TaxonRow
            taxon={taxon}
            leading={isSelectable && <Icon name="ellipse-outline" size={24} />}
            trailing={<ConfidenceLabel confidence={confidence} />}
          />
        </PressableRow>
      ))}
    </>
  );
}
