import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format, parse } from 'date-fns';
import { useColorScheme } from 'nativewind';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, View } from 'react-native';

import type { DateInputProps } from './dateInputTypes';
import { Icon } from './ui/Icon';
import { Text } from './ui/Text';
import { usePalette } from './ui/usePalette';

const MODES = {
  date: { valueFormat: 'yyyy-MM-dd', displayFormat: 'd MMM yyyy', icon: 'calendar-outline' },
  time: { valueFormat: 'HH:mm:ss', displayFormat: 'HH:mm', icon: 'time-outline' },
} as const;

/** No daylight saving change falls on this day, so every time of day exists on it. */
const TIME_REFERENCE_DAY = new Date(2001, 0, 10);

/** iOS embeds its picker in the form. Android opens a dialog. */
export function DateInput({ label, mode, value, onChange }: DateInputProps) {
  const { t } = useTranslation();
  const { colorScheme } = useColorScheme();
  const palette = usePalette();
  const { valueFormat, displayFormat, icon } = MODES[mode];
  const date = value === '' ? new Date() : parse(value, valueFormat, TIME_REFERENCE_DAY);
  const selectDate = (selectedDate: Date) => onChange(format(selectedDate, valueFormat));
  const pickerProps = {
    mode,
    value: date,
    onValueChange: (_event: unknown, selectedDate: Date) => selectDate(selectedDate),
  };

  if (Platform.OS === 'ios' && value !== '') {
    return (
      <View className="min-h-11 items-start justify-center">
        <DateTimePicker
          {...pickerProps}
          display="compact"
          accessibilityLabel={label}
          accentColor={palette.link}
          themeVariant={colorScheme}
        />
      </View>
    );
  }
  // The iOS picker cannot be empty, so it appears once the input has a value.
  const openPicker = () =>
    Platform.OS === 'ios'
      ? selectDate(date)
      : DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true });
  const text = value === '' ? t('dex.form.notSet') : format(date, displayFormat);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={text}
      onPress={openPicker}
      className="min-h-11 flex-row items-center gap-2 rounded-lg border border-outline bg-surface px-3 py-2 active:bg-inset"
    >
      <Text className="flex-1 text-base text-main">{text}</Text>
      <Icon name={icon} size={18} />
    </Pressable>
  );
}
