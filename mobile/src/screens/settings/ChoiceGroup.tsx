import { View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { PressableRow } from '~/components/ui/PressableRow';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { Text } from '~/components/ui/Text';

interface ChoiceGroupProps<Value> {
  title: string;
  options: { value: Value; label: string; caption?: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function ChoiceGroup<Value extends string>({
  title,
  options,
  selectedValue,
  onSelect,
}: ChoiceGroupProps<Value>) {
  return (
    <>
      <SectionHeader title={title} />
      <View role="radiogroup" aria-label={title}>
        {options.map(({ value, label, caption }) => {
          const isSelected = value === selectedValue;
          return (
            <PressableRow
              key={value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(value)}
            >
              <View className="min-h-12 flex-row items-center gap-3 px-4 py-3">
                <Icon
                  name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                  size={24}
                  color={isSelected ? 'accent' : 'caption'}
                />
                <View className="flex-1">
                  <Text variant="rowTitle">{label}</Text>
                  {caption !== undefined && <Text variant="caption">{caption}</Text>}
                </View>
              </View>
            </PressableRow>
          );
        })}
      </View>
    </>
  );
}
