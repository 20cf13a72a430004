const MARKER_LENGTH = 2;
const START_OF_SCAN = 0xffda;
const APP1 = 0xffe1;
const APP15 = 0xffef;
const COMMENT = 0xfffe;

function isMetadataMarker(marker: number): boolean {
  return (marker >= APP1 && marker <= APP15) || marker === COMMENT;
}

/**
 * Removes the EXIF, XMP, ICC, IPTC and comment segments from the output of a JPEG encoder. The
 * encoders of iOS, Android and Chromium each add some, even to an image made from bare pixels.
 */
export function stripJpegMetadata(jpeg: Uint8Array): Uint8Array<ArrayBuffer> {
  const view = new DataView(jpeg.buffer, jpeg.byteOffset, jpeg.byteLength);
  const header = [...jpeg.subarray(0, MARKER_LENGTH)];
  let offset = MARKER_LENGTH;
  while (view.getUint16(offset) !== START_OF_SCAN) {
    const endOffset = offset + MARKER_LENGTH + view.getUint16(offset + MARKER_LENGTH);
    if (!isMetadataMarker(view.getUint16(offset))) {
      header.push(...jpeg.subarray(offset, endOffset));
    }
    offset = endOffset;
  }
  const output = new Uint8Array(header.length + jpeg.length - offset);
  output.set(header);
  output.set(jpeg.subarray(offset), header.length);
  return output;
}
