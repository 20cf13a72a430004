import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueueStrip } from './QueueStrip';
import { Text } from './ui/Text';

interface TabScreenProps {
  title: string;
  /** Pills and icon buttons beside the title. */
  actions?: ReactNode;
  /** A second header row, such as a search field. */
  toolbar?: ReactNode;
  children: ReactNode;
}

export function TabScreen({ title, actions, toolbar, children }: TabScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page">
      <View className="border-b border-outline bg-surface" style={{ paddingTop: insets.top }}>
        <QueueStrip />
        <View className="min-h-14 flex-row flex-wrap content-center items-center justify-between gap-x-2 px-4 py-1">
          <Text role="heading" variant="tabTitle">
            {title}
          </Text>
          <View className="max-w-full flex-row flex-wrap items-center gap-x-2">{actions}</View>
        </View>
        {toolbar}
      </View>
      {children}
    </View>
  );
}
