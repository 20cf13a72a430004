import { View } from 'react-native';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-8 py-8">
      <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-teal-100 dark:bg-teal-950">
        <Icon name={icon} size={40} />
      </View>
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text className="text-center text-caption">{hint}</Text>
      {action && <Button className="mt-3" {...action} />}
    </View>
  );
}
