import { Pressable, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  onPress: () => void;
  /** Use `checkbox` or `radio` together with `isSelected`. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: IconName;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
}

export function Pill({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  accessibilityLabel = label,
}: PillProps) {
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 max-w-full justify-center active:opacity-60"
    >
      <View
        className={twJoin(
          'flex-row items-center justify-center gap-1 rounded-full border px-3 py-1.5',
          isSelected ? 'border-primary bg-primary' : 'border-outline bg-surface',
        )}
      >
        {icon && <Icon name={icon} size={16} color={isSelected ? 'white' : 'accent'} />}
        <Text className={twJoin('shrink font-medium', isSelected && 'text-white')}>{label}</Text>
      </View>
    </Pressable>
  );
}
