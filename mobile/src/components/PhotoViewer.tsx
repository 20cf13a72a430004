import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, Modal, View } from 'react-native';
import { FlatList, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCloseOnBlur } from '~/hooks/useCloseOnBlur';

import { IconButton } from './ui/IconButton';
import { Text } from './ui/Text';
import { ZoomableView } from './ZoomableView';

interface PhotoViewerProps<Photo> {
  photos: Photo[];
  initialIndex: number;
  /** Must fill its parent, with `contentFit="contain"`. */
  renderPhoto: (photo: Photo) => ReactNode;
  /** Returns a line to show under the photo, such as its credit. */
  getCaption?: (photo: Photo) => string;
  onClose: () => void;
}

function PhotoPager<Photo>({
  photos,
  initialIndex,
  renderPhoto,
  getCaption,
  width,
  height,
}: Omit<PhotoViewerProps<Photo>, 'onClose'> & { width: number; height: number }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<Photo>>(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const currentPhoto = photos[pageIndex];

  return (
    <>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        data={photos}
        extraData={isZoomed}
        keyExtractor={(_photo, index) => String(index)}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_photos, index) => ({ index, length: width, offset: width * index })}
        scrollEnabled={!isZoomed}
        showsHorizontalScrollIndicator={false}
        onScroll={(event) => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
        renderItem={({ item }) => (
          <ZoomableView
            width={width}
            height={height}
            isZoomed={isZoomed}
            onZoomChange={setIsZoomed}
          >
            {renderPhoto(item)}
          </ZoomableView>
        )}
      />
      {!isZoomed && (
        <View
          className="absolute inset-x-0 bottom-0 items-center bg-black/60 px-4"
          style={{ paddingBottom: insets.bottom }}
        >
          {getCaption && currentPhoto !== undefined && (
            <Text className="py-2 text-center text-white">{getCaption(currentPhoto)}</Text>
          )}
          {photos.length > 1 && (
            <View className="flex-row items-center gap-4">
              <IconButton
                variant="plain"
                color="white"
                icon="chevron-back"
                label={t('dex.viewer.previous')}
                isDisabled={pageIndex <= 0}
                onPress={() => listRef.current?.scrollToIndex({ index: pageIndex - 1 })}
              />
              <Text aria-live="polite" className="text-white">
                {t('dex.viewer.position', { position: pageIndex + 1, total: photos.length })}
              </Text>
              <IconButton
                variant="plain"
                color="white"
                icon="chevron-forward"
                label={t('dex.viewer.next')}
                isDisabled={pageIndex >= photos.length - 1}
                onPress={() => listRef.current?.scrollToIndex({ index: pageIndex + 1 })}
              />
            </View>
          )}
        </View>
      )}
    </>
  );
}

/** A full-screen, paging, zoomable viewer. It is visible while it is mounted. */
export function PhotoViewer<Photo>({ onClose, ...pagerProps }: PhotoViewerProps<Photo>) {
  const { t } = useTranslation();
  useCloseOnBlur(true, onClose);
  const insets = useSafeAreaInsets();
  const [layout, setLayout] = useState<LayoutRectangle>();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('dex.viewer.title')}
      animationType="fade"
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android, a Modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <View className="flex-1 bg-black" onLayout={(event) => setLayout(event.nativeEvent.layout)}>
          {layout && <PhotoPager {...pagerProps} width={layout.width} height={layout.height} />}
          <View
            className="absolute right-3 mt-2 rounded-full bg-black/60"
            style={{ top: insets.top }}
          >
            <IconButton
              variant="plain"
              color="white"
              icon="close"
              label={t('common.actions.close')}
              onPress={onClose}
            />
          </View>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
