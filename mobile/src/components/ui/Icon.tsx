import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';

import type { ColorToken } from './palette';
import { usePalette } from './usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative icon. The enclosing control carries the accessible label. */
export const Icon = memo(function Icon({ name, size = 20, color = 'accent' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />;
});
