import type { Taxon } from '@spoorbook/contract';
import { useTranslation } from 'react-i18next';

import { TaxonSearchList } from './TaxonSearchList';
import { Sheet } from './ui/Sheet';

interface TaxonPickerProps {
  isVisible: boolean;
  /** Also called just before `onSelect`. */
  onClose: () => void;
  /** Called after the taxon has been cached. */
  onSelect: (taxon: Taxon) => void;
}

export function TaxonPicker({ isVisible, onClose, onSelect }: TaxonPickerProps) {
  const { t } = useTranslation();
  const selectTaxon = (taxon: Taxon) => {
    onClose();
    onSelect(taxon);
  };
  return (
    <Sheet isFullHeight title={t('dex.taxonSearch.title')} isVisible={isVisible} onClose={onClose}>
      <TaxonSearchList onSelect={selectTaxon} />
    </Sheet>
  );
}
