import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionHeader } from '~/components/ui/SectionHeader';
import { Text } from '~/components/ui/Text';

export function PageSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View role="region" aria-label={title}>
      <SectionHeader title={title} />
      <View className="border-t border-inset bg-surface">{children}</View>
    </View>
  );
}

export function SectionRow({ children }: { children: ReactNode }) {
  return (
    <View accessible className="gap-1 border-b border-inset bg-surface px-4 py-3">
      {children}
    </View>
  );
}

/** Says why a section has no content. */
export function EmptySectionNote({ message }: { message: string }) {
  return (
    <SectionRow>
      <Text className="text-caption">{message}</Text>
    </SectionRow>
  );
}
