import { TextInput, type TextInputProps, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { FieldError } from './FieldError';
import { Text } from './Text';
import { usePalette } from './usePalette';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shown under the input, such as a character counter. */
  hint?: string;
  errorMessage?: string;
}

export function TextField({ label, hint, errorMessage, className, ...props }: TextFieldProps) {
  const hasError = errorMessage !== undefined;
  return (
    <View className="gap-1">
      <Text className="font-medium">{label}</Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={usePalette().caption}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={twMerge(
          'min-h-11 rounded-lg border border-outline bg-surface px-3 py-2 text-[16px] text-main web:placeholder:text-caption web:placeholder-shown:text-main',
          props.multiline && 'min-h-28',
          hasError && 'border-danger',
          className,
        )}
        {...props}
      />
      <FieldError message={errorMessage} />
      {hint !== undefined && <Text variant="caption">{hint}</Text>}
    </View>
  );
}
