import type { Taxon } from '@spoorbook/contract';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { EmptyState } from '~/components/ui/EmptyState';
import type { SuggestionKey } from '~/lib/suggestedQuestions';
import { getDisplayName } from '~/lib/taxon';

import { SuggestedQuestions } from './SuggestedQuestions';

interface ChatIntroProps {
  taxon: Taxon;
  suggestionKeys: SuggestionKey[];
  onSelect: (question: string) => void;
}

export function ChatIntro({ taxon, suggestionKeys, onSelect }: ChatIntroProps) {
  const { t } = useTranslation();
  const variant = suggestionKeys.length > 0 ? 'intro' : 'noFacts';
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow justify-center pb-4"
    >
      <View>
        <EmptyState
          icon="chatbubbles-outline"
          title={t(`ask.${variant}.title`)}
          hint={t(`ask.${variant}.hint`, { name: getDisplayName(taxon) })}
        />
      </View>
      <SuggestedQuestions
        className="justify-center px-4"
        suggestionKeys={suggestionKeys}
        maxCount={6}
        onSelect={onSelect}
      />
    </ScrollView>
  );
}
