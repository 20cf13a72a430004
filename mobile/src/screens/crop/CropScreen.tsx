import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AsyncContent } from '~/components/AsyncContent';
import { IdentifyEmptyState } from '~/components/IdentifyEmptyState';
import { useAsyncData } from '~/hooks/useAsyncData';
import type { ScreenProps } from '~/navigation/routes';
import { loadTrayPhotos } from '~/stores/tray';

import { CropEditor } from './CropEditor';

export function CropScreen({ route, navigation }: ScreenProps<'Crop'>) {
  const { t } = useTranslation();
  const tray = useAsyncData(loadTrayPhotos, ['tray']);

  // On iOS, dragging the photo to the right would otherwise swipe the screen away.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  return (
    <AsyncContent state={tray}>
      {(photos) => {
        const photo = photos.find(({ id }) => id === route.params.photoId);
        return photo ? (
          <CropEditor photo={photo} />
        ) : (
          <IdentifyEmptyState
            icon="image-outline"
            title={t('identify.crop.missingTitle')}
            hint={t('identify.crop.missingHint')}
          />
        );
      }}
    </AsyncContent>
  );
}
