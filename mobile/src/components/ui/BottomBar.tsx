import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { twMerge } from 'tailwind-merge';

const VERTICAL_PADDING = 12;

/** Holds the main actions of a pushed screen, clear of the home indicator. */
export function BottomBar({ className, ...props }: ViewProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={twMerge('gap-2 border-t border-outline bg-surface px-4', className)}
      style={{ paddingTop: VERTICAL_PADDING, paddingBottom: VERTICAL_PADDING + insets.bottom }}
      {...props}
    />
  );
}
