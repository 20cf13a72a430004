import { View, type ViewProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

export function Card({ className, ...props }: ViewProps) {
  return (
    <View
      className={twMerge('overflow-hidden rounded-2xl border border-outline bg-surface', className)}
      {...props}
    />
  );
}
