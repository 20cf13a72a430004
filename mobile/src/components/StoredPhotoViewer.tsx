import { PhotoViewer } from './PhotoViewer';
import { StoredPhoto } from './StoredPhoto';

interface StoredPhotoViewerProps {
  photoIds: string[];
  /** The photo to open with. The viewer is hidden while this is undefined. */
  index: number | undefined;
  onClose: () => void;
}

export function StoredPhotoViewer({ photoIds, index, onClose }: StoredPhotoViewerProps) {
  return (
    index !== undefined && (
      <PhotoViewer
        photos={photoIds}
        initialIndex={index}
        renderPhoto={(photoId) => (
          <StoredPhoto photoId={photoId} variant="full" contentFit="contain" />
        )}
        onClose={onClose}
      />
    )
  );
}
