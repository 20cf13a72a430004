import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAsyncAction } from '~/hooks/useAsyncAction';
import { listSuggestionKeys } from '~/lib/suggestedQuestions';
import { type Chat, editFailedQuestion, sendQuestion } from '~/stores/chat';

import { AnswerStatus } from './AnswerStatus';
import { ChatIntro } from './ChatIntro';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { SuggestedQuestions } from './SuggestedQuestions';

export function ChatView({ taxonId, chat }: { taxonId: string; chat: Chat }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { unansweredQuestion } = chat;
  const sendAction = useAsyncAction(async (question: string) => {
    const answerText = await sendQuestion(taxonId, question);
    AccessibilityInfo.announceForAccessibility(answerText ?? t('ask.failed'));
  });
  const suggestionKeys = listSuggestionKeys(chat.facts, chat.messages);
  const isEmpty = chat.messages.length === 0 && unansweredQuestion === undefined;

  return (
    // The negative offset lets the keyboard cover the Composer's home indicator padding.
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      {isEmpty ? (
        <ChatIntro taxon={chat.taxon} suggestionKeys={suggestionKeys} onSelect={sendAction.run} />
      ) : (
        <MessageList messages={chat.messages} unansweredText={unansweredQuestion?.text}>
          {unansweredQuestion ? (
            <AnswerStatus
              question={unansweredQuestion}
              onRetry={() => sendAction.run(unansweredQuestion.text)}
              onEdit={() => editFailedQuestion(taxonId)}
            />
          ) : (
            <SuggestedQuestions
              className="justify-end"
              suggestionKeys={suggestionKeys}
              maxCount={2}
              onSelect={sendAction.run}
            />
          )}
        </MessageList>
      )}
      <Composer
        taxonId={taxonId}
        isSending={unansweredQuestion?.status === 'sending'}
        onSend={sendAction.run}
      />
    </KeyboardAvoidingView>
  );
}
