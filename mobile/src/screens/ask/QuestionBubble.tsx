import { View } from 'react-native';

import { Text } from '~/components/ui/Text';

export function QuestionBubble({ text }: { text: string }) {
  return (
    <View className="max-w-[85%] self-end rounded-2xl rounded-br-md bg-primary px-4 py-2">
      <Text selectable className="text-base text-white">
        {text}
      </Text>
    </View>
  );
}
