import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { StoredPhoto } from '~/components/StoredPhoto';
import { StoredPhotoViewer } from '~/components/StoredPhotoViewer';
import type { Photo } from '~/lib/photo';

/** The height of the row, as a fraction of the window's. */
const HEIGHT_FRACTIONS = { single: 0.28, multiple: 0.18 };

export function ResultPhotos({ photos }: { photos: Photo[] }) {
  const { t } = useTranslation();
  const [viewedIndex, setViewedIndex] = useState<number>();
  const isSingle = photos.length === 1;
  const height = useWindowDimensions().height * HEIGHT_FRACTIONS[isSingle ? 'single' : 'multiple'];
  return (
    <View className="flex-row gap-0.5" style={{ height }}>
      {photos.map(({ id }, index) => (
        <Pressable
          key={id}
          role="button"
          aria-label={t('identify.result.viewPhoto', { number: index + 1 })}
          onPress={() => setViewedIndex(index)}
          className="flex-1 bg-inset active:opacity-80"
        >
          <StoredPhoto photoId={id} variant={isSingle ? 'full' : 'thumbnail'} />
        </Pressable>
      ))}
      <StoredPhotoViewer
        photoIds={photos.map(({ id }) => id)}
        index={viewedIndex}
        onClose={() => setViewedIndex(undefined)}
      />
    </View>
  );
}
