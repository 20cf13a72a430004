import { MAX_PHOTOS_PER_JOB } from '@spoorbook/contract';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, ScrollView, View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import { usePalette } from '~/components/ui/usePalette';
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
  const palette = usePalette();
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
        contentContainerClassName="px-4"
        onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
      >
        {photos.map((photo, index) => (
          <TrayTile key={photo.id} photo={photo} number={index + 1} />
        ))}
        {photos.length < MAX_PHOTOS_PER_JOB && (
          <Pressable
            role="button"
            aria-label={t(isImporting ? 'identify.tray.adding' : 'identify.tray.add')}
            disabled={isImporting}
            onPress={() => onChoose()}
            className="mt-2 h-[88px] w-[88px] items-center justify-center rounded-md border border-dashed border-caption active:bg-inset"
          >
            {isImporting ? (
              <ActivityIndicator aria-hidden color={palette.accent} />
            ) : (
              <Icon name="add" size={28} />
            )}
          </Pressable>
        )}
      </ScrollView>
    </View>
  );
}
