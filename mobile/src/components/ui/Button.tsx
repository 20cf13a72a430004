import { ActivityIndicator, Pressable } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon, type IconName } from './Icon';
import type { ColorToken } from './palette';
import { Text } from './Text';
import { usePalette } from './usePalette';

const VARIANTS = {
  primary: { classes: 'bg-primary', contentColor: 'white' },
  secondary: { classes: 'border border-outline bg-surface', contentColor: 'link' },
  plain: { classes: '', contentColor: 'link' },
  danger: { classes: 'bg-red-600', contentColor: 'white' },
} satisfies Record<string, { classes: string; contentColor: ColorToken }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  className,
}: ButtonProps) {
  const { classes, contentColor } = VARIANTS[variant];
  const color = usePalette()[contentColor];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={twMerge(
        'min-h-11 flex-row items-center justify-center gap-2 rounded-lg px-4 py-2 active:opacity-70',
        classes,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {!isBusy && icon && <Icon name={icon} color={contentColor} />}
      <Text className="shrink text-center text-base font-semibold" style={{ color }}>
        {label}
      </Text>
    </Pressable>
  );
}
