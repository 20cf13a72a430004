import { Pressable, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { Icon, type IconName } from './Icon';
import type { ColorToken } from './palette';

const VARIANT_CLASSES = {
  disc: 'h-9 w-9 bg-inset',
  /** For controls on top of a map or a photo. */
  floating: 'h-11 w-11 bg-surface shadow-md',
  plain: '',
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorToken;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'disc',
  color,
  isDisabled = false,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={twJoin(
        'h-11 w-11 items-center justify-center active:opacity-60',
        isDisabled && 'opacity-40',
      )}
    >
      <View
        className={twJoin('items-center justify-center rounded-full', VARIANT_CLASSES[variant])}
      >
        <Icon name={icon} color={color} />
      </View>
    </Pressable>
  );
}
