import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';

import type { ChatMessage } from '~/lib/chatMessage';

import { AnswerBubble } from './AnswerBubble';
import { QuestionBubble } from './QuestionBubble';

type ListItem = ChatMessage | { id: 'unanswered'; role: 'user'; text: string };

interface MessageListProps {
  messages: ChatMessage[];
  unansweredText: string | undefined;
  /** Shown after the last message. */
  children: ReactNode;
}

function renderMessage({ item }: { item: ListItem }) {
  return (
    <View className="px-4 pt-3">
      {item.role === 'user' ? <QuestionBubble text={item.text} /> : <AnswerBubble answer={item} />}
    </View>
  );
}

export function MessageList({ messages, unansweredText, children }: MessageListProps) {
  const items: ListItem[] =
    unansweredText === undefined
      ? messages
      : [...messages, { id: 'unanswered', role: 'user', text: unansweredText }];
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const scrollToEnd = () => listRef.current?.scrollToEnd({ animated: false });

  // The end stays in view when a message arrives, the footer resizes or the keyboard opens.
  useEffect(() => {
    scrollToEnd();
  }, [items.length]);

  return (
    <View className="flex-1" onLayout={scrollToEnd}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(message) => message.id}
        getItemType={(message) => message.role}
        renderItem={renderMessage}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
        ListFooterComponent={
          <View className="gap-3 px-4 py-3" onLayout={scrollToEnd}>
            {children}
          </View>
        }
      />
    </View>
  );
}
