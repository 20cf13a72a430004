import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { type NumberRange, parseNumberInRange } from '~/lib/numberInput';

import { Text } from './ui/Text';
import { usePalette } from './ui/usePalette';

/** Native sliders report single-precision values, such as 4.099999904632568. */
const SLIDER_PRECISION = 6;
const FIELD_WIDTH_PIXELS = 72;

interface SliderFieldProps {
  label: string;
  range: NumberRange;
  /** The slider's step. A typed value need not be a multiple of it. */
  step: number;
  /** Read its value with `parseNumberInRange`. */
  text: string;
  onChangeText: (text: string) => void;
}

/** A slider with a number field for exact values and for keyboard users. */
export function SliderField({ label, range, step, text, onChangeText }: SliderFieldProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const value = parseNumberInRange(text, range);
  // The slider stays at the last valid value while the user is typing another.
  const [sliderValue, setSliderValue] = useState(value ?? range.min);
  if (value !== undefined && value !== sliderValue) {
    setSliderValue(value);
  }

  return (
    <View>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text className="font-medium">{label}</Text>
          <Slider
            tapToSeek
            accessibilityLabel={label}
            aria-valuemin={range.min}
            aria-valuemax={range.max}
            aria-valuenow={sliderValue}
            minimumValue={range.min}
            maximumValue={range.max}
            step={step}
            value={sliderValue}
            onValueChange={(newValue) =>
              onChangeText(String(Number(newValue.toPrecision(SLIDER_PRECISION))))
            }
            minimumTrackTintColor={palette.accent}
            maximumTrackTintColor={palette.outline}
            thumbTintColor={palette.primary}
            style={{ height: 44 }}
          />
        </View>
        <TextInput
          aria-label={label}
          value={text}
          onChangeText={onChangeText}
          inputMode={range.isInteger ? 'numeric' : 'decimal'}
          returnKeyType="done"
          selectTextOnFocus
          className={twJoin(
            'min-h-11 rounded-lg border bg-surface px-2 text-[16px] text-main',
            value === undefined ? 'border-danger' : 'border-outline',
          )}
          style={{ width: FIELD_WIDTH_PIXELS * fontScale, textAlign: 'center' }}
        />
      </View>
      {value === undefined && (
        <Text role="alert" variant="caption" className="text-right text-danger">
          {t(range.isInteger ? 'map.integerError' : 'map.numberError', {
            min: range.min,
            max: range.max,
          })}
        </Text>
      )}
    </View>
  );
}
