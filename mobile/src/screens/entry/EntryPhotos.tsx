import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { StoredPhoto } from '~/components/StoredPhoto';
import { StoredPhotoViewer } from '~/components/StoredPhotoViewer';

/** The cover photo, with the other photos in a row under it. */
export function EntryPhotos({ photoIds }: { photoIds: string[] }) {
  const { t } = useTranslation();
  const [viewerIndex, setViewerIndex] = useState<number>();
  const [coverPhoto, ...otherPhotos] = photoIds.map((photoId, index) => (
    <Pressable
      key={photoId}
      role="button"
      aria-label={t('dex.entry.openPhoto', { position: index + 1 })}
      onPress={() => setViewerIndex(index)}
      className={`overflow-hidden bg-inset active:opacity-80 ${index === 0 ? 'aspect-[4/3]' : 'h-[88px] w-[88px] rounded-md'}`}
    >
      <StoredPhoto photoId={photoId} variant={index === 0 ? 'full' : 'thumbnail'} />
    </Pressable>
  ));
  return (
    <View className="bg-surface">
      {coverPhoto}
      {otherPhotos.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2 px-4 pt-3"
        >
          {otherPhotos}
        </ScrollView>
      )}
      <StoredPhotoViewer
        photoIds={photoIds}
        index={viewerIndex}
        onClose={() => setViewerIndex(undefined)}
      />
    </View>
  );
}
