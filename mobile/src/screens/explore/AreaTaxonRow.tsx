import type { Taxon } from '@spoorbook/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TaxonRow } from '~/components/TaxonRow';
import { PressableRow } from '~/components/ui/PressableRow';
import { RankChip } from '~/components/ui/RankChip';
import { Text } from '~/components/ui/Text';
import { useRootNavigation } from '~/navigation/routes';

interface AreaTaxonRowProps {
  taxon: Taxon;
  recordCount: number;
  isMissingFromDex: boolean;
}

export function AreaTaxonRow({ taxon, recordCount, isMissingFromDex }: AreaTaxonRowProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isSpecies = taxon.rank === 'species';
  const trailing = (
    <View className="max-w-[40%] items-end gap-1">
      <Text className="max-w-full text-right">
        {t('explore.recordCount', { count: recordCount })}
      </Text>
      {!isSpecies && <RankChip rank={taxon.rank} />}
      {isSpecies && isMissingFromDex && (
        <Text
          variant="caption"
          className="max-w-full overflow-hidden rounded bg-teal-100 px-1.5 py-0.5 text-center font-medium text-teal-700 dark:bg-teal-950 dark:text-teal-300"
        >
          {t('explore.notInDex')}
        </Text>
      )}
    </View>
  );
  return (
    <PressableRow onPress={() => navigation.navigate('Species', { taxonId: taxon.id })}>
      <TaxonRow taxon={taxon} trailing={trailing} />
    </PressableRow>
  );
}
