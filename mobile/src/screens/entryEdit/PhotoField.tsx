import { MAX_PHOTOS_PER_JOB } from '@spoorbook/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AddPhotoTile } from '~/components/AddPhotoTile';
import { StoredPhoto } from '~/components/StoredPhoto';
import { StoredPhotoViewer } from '~/components/StoredPhotoViewer';
import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';

interface PhotoFieldProps {
  photoIds: string[];
  isImporting: boolean;
  onAdd: () => void;
  onChange: (photoIds: string[]) => void;
}

export function PhotoField({ photoIds, isImporting, onAdd, onChange }: PhotoFieldProps) {
  const { t } = useTranslation();
  const [viewerIndex, setViewerIndex] = useState<number>();
  return (
    <View className="gap-1">
      <Text className="font-medium">{t('dex.form.photos')}</Text>
      <View className="flex-row flex-wrap gap-2">
        {photoIds.map((photoId, index) => (
          <View key={photoId} className="h-[88px] w-[88px] overflow-hidden rounded-md bg-inset">
            <Pressable
              role="button"
              aria-label={t('dex.entry.openPhoto', { position: index + 1 })}
              onPress={() => setViewerIndex(index)}
              className="flex-1 active:opacity-70"
            >
              <StoredPhoto photoId={photoId} variant="thumbnail" />
            </Pressable>
            <Pressable
              role="button"
              aria-label={t('dex.form.removePhoto', { position: index + 1 })}
              disabled={isImporting}
              onPress={() => onChange(photoIds.filter((id) => id !== photoId))}
              className="absolute right-0 top-0 h-[44px] w-[44px] items-end p-[4px] active:opacity-60"
            >
              <View className="rounded-full bg-black/70 p-[4px]">
                <Icon name="close" size={16} color="white" />
              </View>
            </Pressable>
          </View>
        ))}
        {photoIds.length < MAX_PHOTOS_PER_JOB && (
          <AddPhotoTile isBusy={isImporting} onPress={onAdd} />
        )}
      </View>
      <StoredPhotoViewer
        photoIds={photoIds}
        index={viewerIndex}
        onClose={() => setViewerIndex(undefined)}
      />
    </View>
  );
}
