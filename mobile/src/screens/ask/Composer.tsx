import { askRequestSchema, MAX_QUESTION_LENGTH } from '@spoorbook/contract';
import { useTranslation } from 'react-i18next';
import { Pressable, TextInput, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { BottomBar } from '~/components/ui/BottomBar';
import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import { usePalette } from '~/components/ui/usePalette';
import { setDraft, useChatInputStore } from '~/stores/chat';

interface ComposerProps {
  taxonId: string;
  isSending: boolean;
  onSend: (question: string) => void;
}

export function Composer({ taxonId, isSending, onSend }: ComposerProps) {
  const { t } = useTranslation();
  const draft = useChatInputStore((inputs) => inputs[taxonId]?.draft ?? '');
  const question = draft.trim();
  const isTooLong = question.length > MAX_QUESTION_LENGTH;
  const canSend = !isSending && askRequestSchema.safeParse({ question }).success;

  const sendDraft = () => {
    if (canSend) {
      setDraft(taxonId, '');
      onSend(question);
    }
  };

  // react-native-web ignores `submitBehavior`, so there the Enter key arrives as a line break.
  const handleChangeText = (text: string) =>
    text === `${draft}\n` ? sendDraft() : setDraft(taxonId, text);

  return (
    <BottomBar className="gap-1">
      <View className="flex-row items-end gap-2">
        <TextInput
          multiline
          aria-label={t('ask.inputLabel')}
          placeholder={t('ask.placeholder')}
          placeholderTextColor={usePalette().caption}
          enterKeyHint="send"
          submitBehavior="submit"
          value={draft}
          onChangeText={handleChangeText}
          onSubmitEditing={sendDraft}
          className="max-h-28 min-h-11 min-w-0 flex-1 rounded-3xl border border-outline px-4 py-2.5 text-[16px] text-main web:outline-accent web:[field-sizing:content] web:placeholder:text-caption web:placeholder-shown:text-main"
        />
        <Pressable
          role="button"
          aria-label={t('ask.send')}
          disabled={!canSend}
          onPress={sendDraft}
          className={twJoin(
            'h-11 w-11 items-center justify-center rounded-full bg-primary active:opacity-70',
            !canSend && 'opacity-40',
          )}
        >
          <Icon name="arrow-up-outline" color="white" size={22} />
        </Pressable>
      </View>
      <Text variant="caption" className={twJoin('px-4', isTooLong && 'text-danger')}>
        {t(isTooLong ? 'ask.counterOverLimit' : 'ask.counter', {
          length: question.length,
          maxLength: MAX_QUESTION_LENGTH,
        })}
      </Text>
    </BottomBar>
  );
}
