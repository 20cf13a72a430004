import { View } from 'react-native';

import { DateInput } from './DateInput';
import type { DateInputProps } from './dateInputTypes';
import { FieldError } from './ui/FieldError';
import { Text } from './ui/Text';

interface DateFieldProps extends DateInputProps {
  errorMessage?: string;
  className?: string;
}

export function DateField({ errorMessage, className = '', ...inputProps }: DateFieldProps) {
  return (
    <View className={`gap-1 ${className}`}>
      <Text className="font-medium">{inputProps.label}</Text>
      <DateInput {...inputProps} />
      <FieldError message={errorMessage} />
    </View>
  );
}
