import { TAXON_GROUPS, type TaxonGroup } from '@spoorbook/contract';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Pill } from '~/components/ui/Pill';

interface GroupFilterProps {
  /** Undefined selects every group. */
  selectedGroup: TaxonGroup | undefined;
  onSelect: (group: TaxonGroup | undefined) => void;
}

export function GroupFilter({ selectedGroup, onSelect }: GroupFilterProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('explore.groupFilter')}
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-2 px-4 pt-1"
    >
      {[undefined, ...TAXON_GROUPS].map((group, index) => (
        <Pill
          key={index}
          role="radio"
          label={group ? t(`common.taxonGroups.${group}`) : t('explore.allGroups')}
          isSelected={group === selectedGroup}
          onPress={() => onSelect(group)}
        />
      ))}
    </ScrollView>
  );
}
