import { Image, type ImageContentFit } from 'expo-image';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPhotoFileName, type PhotoVariant } from '~/lib/photo';
import { acquirePhotoUri, releasePhotoUri } from '~/platform/photoFiles';

import { Icon } from './ui/Icon';

interface StoredPhotoProps {
  photoId: string;
  variant: PhotoVariant;
  contentFit?: ImageContentFit;
  /** Omit when the surrounding text already describes the photo. */
  label?: string;
}

/** Fills its parent with a photo from the photo store, or a placeholder if the file is unreadable. */
export function StoredPhoto({
  photoId,
  variant,
  contentFit = 'cover',
  label = '',
}: StoredPhotoProps) {
  const { t } = useTranslation();
  const fileName = getPhotoFileName(photoId, variant);
  const [source, setSource] = useState<{ fileName: string; uri: string | undefined }>();

  useEffect(() => {
    let isCurrent = true;
    const uriPromise = acquirePhotoUri(fileName).catch(() => undefined);
    void uriPromise.then((uri) => {
      if (isCurrent) {
        setSource({ fileName, uri });
      }
    });
    return () => {
      isCurrent = false;
      void uriPromise.then((uri) => {
        if (uri !== undefined) {
          releasePhotoUri(uri);
        }
      });
    };
  }, [fileName]);

  if (source?.fileName !== fileName) {
    return null;
  }
  if (source.uri === undefined) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('common.photoMissing')}
        className="absolute inset-0 items-center justify-center"
      >
        <Icon name="image-outline" size={24} color="caption" />
      </View>
    );
  }
  return (
    <Image
      source={{ uri: source.uri }}
      accessibilityLabel={label}
      contentFit={contentFit}
      // A disk cache would keep a copy of the photo after the user deletes it.
      cachePolicy="memory"
      onError={() => setSource({ fileName, uri: undefined })}
      style={StyleSheet.absoluteFill}
    />
  );
}
