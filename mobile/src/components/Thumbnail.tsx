import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StoredPhoto } from './StoredPhoto';
import { Icon } from './ui/Icon';
import { Text } from './ui/Text';

interface ThumbnailProps {
  photoId: string | null | undefined;
  photoCount?: number;
}

export function Thumbnail({ photoId, photoCount = 1 }: ThumbnailProps) {
  const { t } = useTranslation();
  return (
    <View className="h-14 w-14 items-center justify-center overflow-hidden rounded-md bg-inset">
      {photoId ? (
        <StoredPhoto photoId={photoId} variant="thumbnail" />
      ) : (
        <Icon name="paw-outline" size={24} color="caption" />
      )}
      {photoCount > 1 && (
        <View
          role="img"
          aria-label={t('common.photoCount', { count: photoCount })}
          className="absolute bottom-0 right-0 rounded-tl-md bg-black/70 px-1.5"
        >
          <Text variant="caption" className="font-semibold text-white">
            {photoCount}
          </Text>
        </View>
      )}
    </View>
  );
}
