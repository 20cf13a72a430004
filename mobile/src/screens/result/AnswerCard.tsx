import type { Taxon } from '@spoorbook/contract';
import { Trans, useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { LatinName } from '~/components/LatinName';
import { Icon } from '~/components/ui/Icon';
import { ProgressBar } from '~/components/ui/ProgressBar';
import { StatusTag } from '~/components/ui/StatusTag';
import { Text } from '~/components/ui/Text';
import type { ScoredTaxon, Verdict } from '~/lib/verdict';

import { ConfidenceLabel } from './ConfidenceLabel';
import { useConfidenceText } from './useConfidenceText';

/** A taxon found by search has no confidence. */
export type Choice = Pick<ScoredTaxon, 'taxon'> & Partial<ScoredTaxon>;

function NamedAnswer({ taxon, confidence }: Choice) {
  return (
    <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
      <View className="max-w-full">
        {taxon.commonName !== null && <Text variant="tabTitle">{taxon.commonName}</Text>}
        <LatinName taxon={taxon} variant={taxon.commonName === null ? 'tabTitle' : 'body'} />
      </View>
      {confidence !== undefined && <ConfidenceLabel isLarge confidence={confidence} />}
    </View>
  );
}

function RankAnswer({ taxon, confidence }: ScoredTaxon) {
  const { t } = useTranslation();
  const { percent, words } = useConfidenceText(confidence);
  return (
    <View className="flex-1">
      <Text variant="tabTitle">
        <Trans
          i18nKey="identify.result.rankAnswer"
          values={{ rank: t(`common.ranks.${taxon.rank}`), percent }}
          components={{ name: <LatinName variant="tabTitle" taxon={taxon} /> }}
        />
      </Text>
      <Text>{[taxon.commonName, words].filter(Boolean).join(' · ')}</Text>
    </View>
  );
}

interface AnswerCardProps {
  verdict: Verdict;
  /** The taxon that would be saved: the verdict's answer, unless the user has chosen another. */
  choice: Choice | null;
  onOpen: (taxon: Taxon) => void;
}

const CARD_CLASSES = 'gap-2 border-b border-outline bg-surface p-4';

export function AnswerCard({ verdict, choice, onOpen }: AnswerCardProps) {
  const { t } = useTranslation();
  if (choice === null) {
    return (
      <View className={CARD_CLASSES}>
        <Text role="heading" variant="title">
          {t(`identify.result.${verdict.kind}`)}
        </Text>
        <Text>
          {t(
            verdict.kind === 'noAnimal'
              ? 'identify.result.noAnimalHint'
              : 'identify.result.unidentifiedHint',
          )}
        </Text>
      </View>
    );
  }

  const { taxon, confidence } = choice;
  const isAnswer = taxon.id === verdict.answer?.taxon.id;
  return (
    <View className={CARD_CLASSES}>
      <Text role="heading" className="font-semibold text-link">
        {t(`identify.result.${isAnswer ? verdict.kind : 'chosen'}`)}
      </Text>
      <Pressable
        role="button"
        onPress={() => onOpen(taxon)}
        className="-mt-1 min-h-11 flex-row items-center gap-2 active:opacity-60"
      >
        {isAnswer && verdict.kind === 'higherRank' ? (
          <RankAnswer {...verdict.answer} />
        ) : (
          <NamedAnswer {...choice} />
        )}
        <Icon name="chevron-forward" size={18} color="caption" />
      </Pressable>
      {confidence !== undefined && (
        <ProgressBar fraction={confidence} label={t('identify.result.confidence')} />
      )}
      {taxon.conservationCategory && (
        <View className="mt-1 flex-row">
          <StatusTag category={taxon.conservationCategory} />
        </View>
      )}
    </View>
  );
}
