import type { ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { usePalette } from './usePalette';

const ROW_CLASSES =
  'min-h-14 flex-row items-center gap-3 border-b border-inset bg-surface px-4 py-3';

interface RowContentProps {
  icon: IconName;
  label: string;
  caption?: string;
  isDestructive?: boolean;
}

function RowContent({ icon, label, caption, isDestructive = false }: RowContentProps) {
  return (
    <>
      <Icon name={icon} size={24} color={isDestructive ? 'danger' : 'accent'} />
      <View className="flex-1">
        <Text variant="rowTitle" className={isDestructive ? 'text-danger' : undefined}>
          {label}
        </Text>
        {caption !== undefined && <Text variant="caption">{caption}</Text>}
      </View>
    </>
  );
}

interface MenuRowProps extends RowContentProps {
  onPress: () => void;
  /** Set when the row opens another screen. */
  hasChevron?: boolean;
  accessory?: ReactNode;
}

export function MenuRow({ onPress, hasChevron = false, accessory, ...content }: MenuRowProps) {
  return (
    <Pressable role="button" onPress={() => onPress()} className={`${ROW_CLASSES} active:bg-inset`}>
      <RowContent {...content} />
      {accessory}
      {hasChevron && <Icon name="chevron-forward" size={18} color="caption" />}
    </Pressable>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...content }: SwitchRowProps) {
  const palette = usePalette();
  // Only react-native-web reads activeThumbColor.
  const thumbColors = { thumbColor: palette.white, activeThumbColor: palette.white };
  return (
    <View className={ROW_CLASSES}>
      {/* Extends the touch target to the label. Screen readers use the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        className="min-h-11 flex-1 flex-row items-center gap-3"
      >
        <RowContent {...content} />
      </Pressable>
      <Switch
        aria-label={content.label}
        value={value}
        onValueChange={onChange}
        {...thumbColors}
        trackColor={{ false: palette.caption, true: palette.accent }}
      />
    </View>
  );
}
