import type { RandomAccessFile } from '~/lib/archive/zipReader';

export interface ExportFile {
  write: (chunk: Uint8Array<ArrayBuffer>) => Promise<void>;
  close(): Promise<void>;
  /** Opens the share sheet, or starts a download in the browser. Call after `close`. */
  share(): Promise<void>;
}

export interface PickedArchive extends RandomAccessFile {
  name: string | undefined;
}
