import { MAX_PHOTOS_PER_JOB } from '@spoorbook/contract';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AddPhotoTile } from '~/components/AddPhotoTile';
import { Text } from '~/components/ui/Text';
import { type CroppedPhoto, findFirstPosition } from '~/lib/photo';
import { formatPosition } from '~/lib/position';
import { usePreferenceStore } from '~/stores/preferences';

import { TrayTile } from './TrayTile';

interface TrayProps {
  photos: CroppedPhoto[];
  isImporting: boolean;
  onChoose: () => void;
}

export function Tray({ photos, isImporting, onChoose }: TrayProps) {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const isLocationEnabled = usePreferenceStore((preferences) => preferences.locationEnabled);
  const position = findFirstPosition(photos);
  const hintValues = { count: photos.length, max: MAX_PHOTOS_PER_JOB };

  return (
    <View className="bg-surface pt-2">
      <View className="flex-row flex-wrap justify-between gap-x-2 px-4">
        <Text variant="caption" className="shrink">
          {t(photos.length === 0 ? 'identify.tray.emptyHint' : 'identify.tray.hint', hintValues)}
        </Text>
        {isLocationEnabled && photos.length > 0 && (
          <Text variant="caption" className="shrink">
            {position
              ? t('identify.location.included', { position: formatPosition(position) })
              : t('identify.location.missing')}
          </Text>
        )}
      </View>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="min-h-24 items-end px-4"
        onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
      >
        {photos.map((photo, index) => (
          <TrayTile key={photo.id} photo={photo} number={index + 1} />
        ))}
        {photos.length < MAX_PHOTOS_PER_JOB && (
          <AddPhotoTile isBusy={isImporting} onPress={onChoose} />
        )}
      </ScrollView>
    </View>
  );
}
