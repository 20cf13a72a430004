import type { ImageFile, UploadPart } from '~/lib/photo';

export async function openImageFile(file: ImageFile): Promise<Blob> {
  return 'uri' in file ? (await fetch(file.uri)).blob() : file;
}

export function createUploadPart(jpeg: Uint8Array<ArrayBuffer>): UploadPart {
  return new Blob([jpeg], { type: 'image/jpeg' });
}

export function deleteTemporaryFile(_file: ImageFile | UploadPart): void {
  // The garbage collector frees a Blob.
}
