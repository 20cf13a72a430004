import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { Pill } from '~/components/ui/Pill';
import type { SuggestionKey } from '~/lib/suggestedQuestions';

interface SuggestedQuestionsProps {
  suggestionKeys: SuggestionKey[];
  maxCount: number;
  onSelect: (question: string) => void;
  className: string;
}

export function SuggestedQuestions({
  suggestionKeys,
  maxCount,
  onSelect,
  className,
}: SuggestedQuestionsProps) {
  const { t } = useTranslation();
  const questions = suggestionKeys.slice(0, maxCount).map((key) => t(`ask.suggestions.${key}`));
  return (
    <View className={twJoin('flex-row flex-wrap gap-x-2', className)}>
      {questions.map((question) => (
        <Pill key={question} label={question} onPress={() => onSelect(question)} />
      ))}
    </View>
  );
}
