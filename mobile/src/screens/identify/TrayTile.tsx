import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import { StoredPhoto } from '~/components/StoredPhoto';
import { Icon } from '~/components/ui/Icon';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import type { CroppedPhoto } from '~/lib/photo';
import { useRootNavigation } from '~/navigation/routes';
import { removeTrayPhoto } from '~/stores/tray';

/** Positions the photo so that its crop fills the tile. */
function getPhotoLayout({ crop, width, height }: CroppedPhoto): ViewStyle {
  if (crop === null) {
    return StyleSheet.absoluteFill;
  }
  const toPercentage = (pixels: number) => `${(100 * pixels) / crop.width}%` as const;
  return {
    position: 'absolute',
    left: toPercentage(-crop.x),
    top: toPercentage(-crop.y),
    width: toPercentage(width),
    height: toPercentage(height),
  };
}

export function TrayTile({ photo, number }: { photo: CroppedPhoto; number: number }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const removal = useAsyncAction(() => removeTrayPhoto(photo));
  return (
    <View>
      <Pressable
        role="button"
        aria-label={t('identify.tray.crop', { number })}
        onPress={() => navigation.navigate('Crop', { photoId: photo.id })}
        className="mr-2 mt-2 h-[88px] w-[88px] overflow-hidden rounded-md bg-inset active:opacity-70"
      >
        <View style={getPhotoLayout(photo)}>
          <StoredPhoto photoId={photo.id} variant={photo.crop ? 'full' : 'thumbnail'} />
        </View>
        <View className="absolute bottom-0 left-0 rounded-tr-md bg-black/70 p-1">
          <Icon name="crop-outline" size={14} color="white" />
        </View>
      </Pressable>
      <Pressable
        role="button"
        aria-label={t('identify.tray.remove', { number })}
        onPress={() => removal.run()}
        className="absolute right-0 top-0 h-11 w-11 items-end p-[3px] active:opacity-60"
      >
        <View className="rounded-full border-2 border-surface bg-gray-700 p-0.5">
          <Icon name="close" size={16} color="white" />
        </View>
      </Pressable>
    </View>
  );
}
