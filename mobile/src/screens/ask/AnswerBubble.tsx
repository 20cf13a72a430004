import { type Fact, formatFactValue } from '@spoorbook/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SourceCredit } from '~/components/SourceCredit';
import { Card } from '~/components/ui/Card';
import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import type { ChatMessage } from '~/lib/chatMessage';

/** A quoted answer already is the Fact's value, so only a written answer repeats it. */
function CitedFact({ fact, isQuoted }: { fact: Fact; isQuoted: boolean }) {
  const { t } = useTranslation();
  return (
    <View>
      <Text className="font-medium">{t(`species.topics.${fact.topic}`)}</Text>
      {!isQuoted && <Text>{formatFactValue(fact)}</Text>}
      {fact.topic === 'maxLifespan' && <Text>{t('species.measurements.maxLifespanNote')}</Text>}
      <SourceCredit credit={fact} />
    </View>
  );
}

export function AnswerBubble({ answer }: { answer: ChatMessage }) {
  const { t } = useTranslation();
  const { text, citedFacts, covered, quoted } = answer;
  return (
    <Card className="max-w-[92%] self-start rounded-bl-md">
      <View className="flex-row items-center gap-2 px-4 py-2.5">
        {!covered && <Icon name="help-circle-outline" color="caption" />}
        <Text selectable className="shrink text-base text-main">
          {text}
        </Text>
      </View>
      {covered && (
        <View className="gap-2 border-t border-inset px-4 py-2.5">
          <View className="flex-row items-center gap-1.5">
            <Icon name={quoted ? 'book-outline' : 'sparkles-outline'} size={14} />
            <Text variant="caption" className="shrink font-semibold text-link">
              {t(quoted ? 'ask.quoted' : 'ask.written')}
            </Text>
          </View>
          {citedFacts.map((fact) => (
            <CitedFact key={fact.id} fact={fact} isQuoted={quoted} />
          ))}
        </View>
      )}
    </Card>
  );
}
