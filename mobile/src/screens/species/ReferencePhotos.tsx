import type { Fact, TaxonResponse } from '@spoorbook/contract';
import { Image, type ImageProps } from 'expo-image';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, StyleSheet, View } from 'react-native';

import { PhotoViewer } from '~/components/PhotoViewer';
import { SourceCredit } from '~/components/SourceCredit';
import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import { shortenSource } from '~/lib/sourceLink';
import { getDisplayName } from '~/lib/taxon';
import { getApiClients } from '~/stores/apiClients';
import { subscribeToReconnect } from '~/stores/network';

import { EmptySectionNote } from './PageSection';

const GUTTER_PIXELS = 16;
const GAP_PIXELS = 8;
/** Leaves the edge of the next photo visible, to show that the row scrolls. */
const NEXT_PHOTO_PREVIEW_PIXELS = 24;
const PLACEHOLDER_ASPECT_RATIO = 3 / 2;
/** A portrait photo at full width would fill the screen. */
const MIN_ASPECT_RATIO = 1;

function ReferenceImage({ photo, onLoad }: { photo: Fact } & Pick<ImageProps, 'onLoad'>) {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => subscribeToReconnect(() => setHasFailed(false)), []);
  if (hasFailed) {
    return (
      <View className="absolute inset-0 items-center justify-center gap-1 bg-inset p-4">
        <Icon name="image-outline" size={32} color="caption" />
        <Text className="text-center">{t('species.photos.failed')}</Text>
      </View>
    );
  }
  return (
    <Image
      source={{ uri: getApiClients().species.getReferencePhotoUrl(photo.value) }}
      accessibilityLabel=""
      // A crop could remove the very features that identify the animal.
      contentFit="contain"
      onLoad={onLoad}
      onError={() => setHasFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function ReferencePhotos({ taxon, facts }: TaxonResponse) {
  const { t } = useTranslation();
  const [rowWidth, setRowWidth] = useState(0);
  // Every frame takes the shape of the first photo, so that the row has one height.
  const [aspectRatio, setAspectRatio] = useState(PLACEHOLDER_ASPECT_RATIO);
  const [openIndex, setOpenIndex] = useState<number>();
  const photos = facts.filter((fact) => fact.kind === 'photo');
  if (photos.length === 0) {
    return <EmptySectionNote message={t('species.photos.empty')} />;
  }
  const marginPixels = 2 * GUTTER_PIXELS + (photos.length > 1 ? NEXT_PHOTO_PREVIEW_PIXELS : 0);

  return (
    <View
      className="border-b border-inset bg-surface pb-3"
      onLayout={(event) => setRowWidth(event.nativeEvent.layout.width)}
    >
      {rowWidth > 0 && (
        <FlatList
          horizontal
          data={photos}
          initialNumToRender={2}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ gap: GAP_PIXELS, paddingHorizontal: GUTTER_PIXELS }}
          renderItem={({ item: photo, index }) => (
            <View className="gap-1" style={{ width: rowWidth - marginPixels }}>
              <Pressable
                role="button"
                aria-label={t('species.photos.open', {
                  number: index + 1,
                  name: getDisplayName(taxon),
                })}
                onPress={() => setOpenIndex(index)}
                className="overflow-hidden rounded-2xl bg-inset active:opacity-80"
                style={{ aspectRatio: Math.max(aspectRatio, MIN_ASPECT_RATIO) }}
              >
                <ReferenceImage
                  photo={photo}
                  onLoad={
                    index === 0
                      ? ({ source }) => setAspectRatio(source.width / source.height)
                      : undefined
                  }
                />
              </Pressable>
              <SourceCredit credit={photo} />
            </View>
          )}
        />
      )}
      {openIndex !== undefined && (
        <PhotoViewer
          photos={photos}
          initialIndex={openIndex}
          renderPhoto={(photo) => <ReferenceImage photo={photo} />}
          getCaption={({ source, licence }) =>
            t('map.credits.line', { source: shortenSource(source), licence })
          }
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </View>
  );
}
