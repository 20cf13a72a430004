import type { ImageFile } from '~/lib/photo';

export interface ShareListener {
  /** `files` is empty if only text was shared. The files exist until the promise settles. */
  onShare: (files: ImageFile[]) => Promise<void>;
  onError: (error: unknown) => void;
}
