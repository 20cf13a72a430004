import Ionicons from '@expo/vector-icons/Ionicons';
import { useColorScheme } from 'nativewind';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import type { IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  info: { classes: 'bg-sky-100 dark:bg-sky-950', light: '#0369A1', dark: '#7DD3FC' },
  success: { classes: 'bg-emerald-100 dark:bg-emerald-950', light: '#047857', dark: '#6EE7B7' },
  warning: { classes: 'bg-amber-100 dark:bg-amber-950', light: '#92400E', dark: '#FCD34D' },
  error: { classes: 'bg-red-100 dark:bg-red-950', light: '#B91C1C', dark: '#FCA5A5' },
};

interface BannerProps {
  tone: keyof typeof TONES;
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
  className?: string;
}

export function Banner({ tone, icon, message, action, className }: BannerProps) {
  const color = TONES[tone][useColorScheme().colorScheme ?? 'light'];
  return (
    <View className={twMerge('flex-row items-center gap-2 px-4', TONES[tone].classes, className)}>
      <Ionicons aria-hidden name={icon} size={18} color={color} />
      <Text aria-live="polite" className="flex-1 py-2" style={{ color }}>
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 max-w-[40%] justify-center active:opacity-60"
        >
          <Text className="text-right font-semibold underline" style={{ color }}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
