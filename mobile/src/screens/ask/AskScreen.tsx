import { useCallback, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AsyncContent } from '~/components/AsyncContent';
import { useAsyncData } from '~/hooks/useAsyncData';
import { getDisplayName } from '~/lib/taxon';
import type { ScreenProps } from '~/navigation/routes';
import { loadChat } from '~/stores/chat';

import { ChatView } from './ChatView';
import { ClearChatButton } from './ClearChatButton';

export function AskScreen({ navigation, route }: ScreenProps<'Ask'>) {
  const { t } = useTranslation();
  const { taxonId } = route.params;
  const load = useCallback((signal: AbortSignal) => loadChat(taxonId, signal), [taxonId]);
  const chatState = useAsyncData(load, ['chat']);
  const chat = chatState.data;

  useLayoutEffect(() => {
    if (chat !== undefined) {
      navigation.setOptions({
        title: t('ask.title', { name: getDisplayName(chat.taxon) }),
        headerRight:
          chat.messages.length > 0 ? () => <ClearChatButton taxon={chat.taxon} /> : undefined,
      });
    }
  }, [navigation, chat, t]);

  return (
    <AsyncContent state={chatState}>
      {(data) => <ChatView taxonId={taxonId} chat={data} />}
    </AsyncContent>
  );
}
