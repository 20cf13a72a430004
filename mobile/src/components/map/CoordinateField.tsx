import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { type NumberRange, parseNumberInRange } from '~/lib/numberInput';

import { TextField } from '../ui/TextField';

/** The decimal keypads of iOS and of mobile browsers have no minus sign. */
const SIGNED_NUMBER_KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
} as const);

interface CoordinateFieldProps {
  label: string;
  range: NumberRange;
  text: string;
  onChangeText: (text: string) => void;
}

export function CoordinateField({ label, range, text, onChangeText }: CoordinateFieldProps) {
  const { t } = useTranslation();
  const isUnfinished = text === '' || text === '-';
  const hasError = !isUnfinished && parseNumberInRange(text, range) === undefined;
  return (
    <View className="flex-1">
      <TextField
        label={label}
        value={text}
        onChangeText={onChangeText}
        keyboardType={SIGNED_NUMBER_KEYBOARD}
        returnKeyType="done"
        autoCorrect={false}
        errorMessage={
          hasError ? t('map.numberError', { min: range.min, max: range.max }) : undefined
        }
      />
    </View>
  );
}
