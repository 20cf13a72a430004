import type { ConservationCategory } from '@spoorbook/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from './Text';

const CATEGORY_CLASSES: Record<ConservationCategory, string> = {
  EX: 'bg-[#4C4338] text-white',
  EW: 'bg-[#80628A] text-white',
  CR: 'bg-[#B53523] text-white',
  EN: 'bg-[#E48B47] text-gray-900',
  VU: 'bg-[#F6CB47] text-gray-900',
  NT: 'bg-[#9FC040] text-gray-900',
  LC: 'bg-[#6EBA3F] text-gray-900',
  DD: 'bg-[#C3C3C3] text-gray-900',
  NE: 'bg-[#E5E5E5] text-gray-900',
};

interface StatusTagProps {
  category: ConservationCategory;
  /** Puts the words under the code, for the right edge of a row. */
  isStacked?: boolean;
}

export function StatusTag({ category, isStacked = false }: StatusTagProps) {
  const { t } = useTranslation();
  return (
    <View
      className={isStacked ? 'max-w-[28%] items-end gap-0.5' : 'shrink flex-row items-center gap-2'}
    >
      <Text
        variant="caption"
        className={`overflow-hidden rounded px-1.5 py-0.5 font-bold ${CATEGORY_CLASSES[category]}`}
      >
        {category}
      </Text>
      <Text
        variant={isStacked ? 'caption' : 'body'}
        className={isStacked ? 'max-w-full text-right' : 'shrink'}
      >
        {t(`common.conservation.${category}`)}
      </Text>
    </View>
  );
}
