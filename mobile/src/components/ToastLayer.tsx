import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { twJoin } from 'tailwind-merge';

import { dismissToast, pressToastAction, type Toast, useToastStore } from '~/stores/toast';

import { Text } from './ui/Text';

const MIN_DURATION_MS = 4000;
const MIN_DURATION_WITH_ACTION_MS = 7000;
const READING_TIME_PER_CHARACTER_MS = 60;

function getDurationMs({ message, action }: Toast): number {
  return Math.max(
    action ? MIN_DURATION_WITH_ACTION_MS : MIN_DURATION_MS,
    message.length * READING_TIME_PER_CHARACTER_MS,
  );
}

export function ToastLayer() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(dismissToast, getDurationMs(toast));
    return () => clearTimeout(timeout);
  }, [toast]);

  if (toast === null) {
    return null;
  }
  // Touches pass through the message, so that it does not block the header buttons under it.
  return (
    <View
      role="alert"
      pointerEvents="box-none"
      className={twJoin(
        'absolute inset-x-3 mt-2 flex-row items-center rounded-2xl shadow-lg',
        toast.tone === 'error' ? 'bg-red-700' : 'bg-gray-900 dark:bg-gray-700',
      )}
      style={{ top: insets.top }}
    >
      <View pointerEvents="none" className="flex-1 px-4 py-3">
        <Text className="text-white">{toast.message}</Text>
      </View>
      {toast.action && (
        <Pressable
          role="button"
          onPress={pressToastAction}
          className="min-h-11 justify-center px-4 active:opacity-60"
        >
          <Text className="font-semibold text-teal-200">{toast.action.label}</Text>
        </Pressable>
      )}
    </View>
  );
}
