import type { Taxon } from '@spoorbook/contract';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { StoredPhoto } from '~/components/StoredPhoto';
import { TaxonName } from '~/components/TaxonName';
import { Card } from '~/components/ui/Card';
import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';

interface DexTileProps {
  /** The tile's index in the two-column grid. */
  index: number;
  taxon: Taxon;
  photoId: string | null;
  caption: string;
  trailing?: ReactNode;
  onPress: () => void;
}

export function DexTile({ index, taxon, photoId, caption, trailing, onPress }: DexTileProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={twJoin('grow pb-2 active:opacity-70', index % 2 === 0 ? 'pl-4 pr-1' : 'pl-1 pr-4')}
    >
      <Card className="grow">
        <View className="aspect-square items-center justify-center bg-inset">
          {photoId === null ? (
            <Icon name="paw-outline" size={40} color="caption" />
          ) : (
            <StoredPhoto photoId={photoId} variant="thumbnail" />
          )}
        </View>
        <View className="px-3 py-2">
          <TaxonName variant="rowTitle" numberOfLines={2} taxon={taxon} />
          <View className="flex-row items-center gap-1">
            <Text variant="caption" className="flex-1">
              {caption}
            </Text>
            {trailing}
          </View>
        </View>
      </Card>
    </Pressable>
  );
}
