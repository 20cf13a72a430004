import type { Taxon } from '@spoorbook/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TaxonPicker } from '~/components/TaxonPicker';
import { Button } from '~/components/ui/Button';
import { MenuRow } from '~/components/ui/MenuRow';
import { ScrollScreen } from '~/components/ui/ScrollScreen';
import type { Photo } from '~/lib/photo';
import { listCandidates, type Verdict } from '~/lib/verdict';

import type { Choice } from './AnswerCard';
import { CandidateList } from './CandidateList';
import { ResultPhotos } from './ResultPhotos';

interface CandidateChooserProps {
  photos: Photo[];
  verdict: Verdict;
  rejectedTaxonId: string | undefined;
  onChoose: (choice: Choice) => void;
  /** Also called just after `onChoose`. */
  onClose: () => void;
}

export function CandidateChooser({
  photos,
  verdict,
  rejectedTaxonId,
  onChoose,
  onClose,
}: CandidateChooserProps) {
  const { t } = useTranslation();
  const [isSearching, setIsSearching] = useState(false);

  const chooseTaxon = (taxon: Taxon) => {
    const candidate = listCandidates(verdict).find((other) => other.taxon.id === taxon.id);
    onChoose(candidate ?? { taxon });
    onClose();
  };

  return (
    <>
      <ScrollScreen
        footer={<Button variant="secondary" label={t('common.actions.cancel')} onPress={onClose} />}
      >
        <ResultPhotos photos={photos} />
        <MenuRow
          icon="search-outline"
          label={t('identify.result.search')}
          onPress={() => setIsSearching(true)}
        />
        <CandidateList
          isSelectable
          title={t('identify.result.chooseTitle')}
          candidates={listCandidates(verdict, rejectedTaxonId)}
          onPress={chooseTaxon}
        />
      </ScrollScreen>
      <TaxonPicker
        isVisible={isSearching}
        onClose={() => setIsSearching(false)}
        onSelect={chooseTaxon}
      />
    </>
  );
}
