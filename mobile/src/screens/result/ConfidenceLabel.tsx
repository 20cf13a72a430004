import { View } from 'react-native';

import { Text } from '~/components/ui/Text';

import { useConfidenceText } from './useConfidenceText';

interface ConfidenceLabelProps {
  confidence: number;
  isLarge?: boolean;
}

export function ConfidenceLabel({ confidence, isLarge = false }: ConfidenceLabelProps) {
  const { percent, words } = useConfidenceText(confidence);
  return (
    <View className="items-end">
      <Text className={isLarge ? 'text-2xl font-bold text-link' : 'text-base font-semibold'}>
        {percent}
      </Text>
      {words !== undefined && <Text variant="caption">{words}</Text>}
    </View>
  );
}
