import type { Rank } from '@spoorbook/contract';
import { useTranslation } from 'react-i18next';

import { Text } from './Text';

const RANK_CLASSES: Record<Rank, string> = {
  kingdom: 'bg-rose-100 text-rose-700 dark:bg-rose-950 dark:text-rose-300',
  phylum: 'bg-orange-100 text-orange-700 dark:bg-orange-950 dark:text-orange-300',
  class: 'bg-amber-100 text-amber-700 dark:bg-amber-950 dark:text-amber-300',
  order: 'bg-lime-100 text-lime-700 dark:bg-lime-950 dark:text-lime-300',
  family: 'bg-teal-100 text-teal-700 dark:bg-teal-950 dark:text-teal-300',
  genus: 'bg-sky-100 text-sky-700 dark:bg-sky-950 dark:text-sky-300',
  species: 'bg-indigo-100 text-indigo-700 dark:bg-indigo-950 dark:text-indigo-300',
};

export function RankChip({ rank }: { rank: Rank }) {
  const { t } = useTranslation();
  return (
    <Text
      variant="caption"
      className={`overflow-hidden rounded-full px-2 py-0.5 text-center font-medium ${RANK_CLASSES[rank]}`}
    >
      {t(`common.ranks.${rank}`)}
    </Text>
  );
}
