import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { usePalette } from './usePalette';

interface SearchFieldProps extends Pick<
  TextInputProps,
  'placeholder' | 'autoFocus' | 'maxLength' | 'onFocus'
> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 rounded-full bg-inset pl-4">
      <Icon name="search-outline" size={18} color="caption" />
      <TextInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        placeholderTextColor={usePalette().secondary}
        className="min-h-11 min-w-0 flex-1 text-[16px] text-main web:outline-none web:placeholder:text-secondary web:placeholder-shown:text-main"
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          color="caption"
          label={t('common.actions.clear')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}
